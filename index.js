import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/infrastructure/native/createNativePlatform';

// Created at load, not at first render: after a reboot or a push, the bundle runs without a screen.
const { App } = createApp(createNativePlatform());

AppRegistry.registerComponent(appName, () => App);
