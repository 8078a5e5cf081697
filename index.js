import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeServices } from './src/adapters/createNativeServices';
import { createApp } from './src/app/createApp';

const { Root, startup } = createApp(createNativeServices());
startup.start();

AppRegistry.registerComponent(appName, () => Root);
