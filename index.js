import {useState} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';
import {createGazetteer} from './src/storage/gazetteer/createGazetteer';

function createServices(launchProperties) {
  const nativeServices = createNativeServices(launchProperties);
  return {...nativeServices, geocoder: createGazetteer(nativeServices)};
}

function PhoneApp(launchProperties) {
  const [services] = useState(() => createServices(launchProperties));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
