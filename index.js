import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';
import {createGazetteer} from './src/storage/gazetteer/createGazetteer';

function createServices(launchProperties) {
  const nativeServices = createNativeServices(launchProperties);
  return {...nativeServices, geocoder: createGazetteer(nativeServices)};
}

/** One set for the life of the process, in which the root component may be mounted many times. */
let services;

function PhoneApp(launchProperties) {
  services ??= createServices(launchProperties);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
