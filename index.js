// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';
import { createRuntime } from './src/services/runtime';

const runtime = createRuntime(createPhoneAdapters());

function PhoneApp() {
  return createElement(App, { runtime });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
