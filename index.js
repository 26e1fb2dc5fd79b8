import {useState} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';

function PhoneApp(launchProperties) {
  const [services] = useState(() => createNativeServices(launchProperties));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
