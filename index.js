import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/app/App';
import {requireSetting} from './src/platform/config';
import {createPhoneServices} from './src/platform/createPhoneServices';
import {createFirebaseServices} from './src/platform/firebase';

const services = createPhoneServices({
  ...createFirebaseServices(),
  publicBaseUrl: requireSetting('PUBLIC_BASE_URL').replace(/\/$/, ''),
});

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
