import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { redactRenderErrors, redactUncaughtErrors } from './src/adapters/crashes/redactErrors';
import { createNativeServices } from './src/adapters/createNativeServices';
import { createApp } from './src/app/createApp';

if (!__DEV__) {
  redactUncaughtErrors();
}

const { Root, startup } = createApp(createNativeServices());
startup.startApp();

AppRegistry.registerComponent(appName, () => (__DEV__ ? Root : redactRenderErrors(Root)));
