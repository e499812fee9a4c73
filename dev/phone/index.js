import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/app/App';
import {createDevPhoneServices} from './createDevPhoneServices';

const services = createDevPhoneServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
