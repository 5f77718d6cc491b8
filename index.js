import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './src/platform/native/createNativeDependencies';

// Android calls this again for each new activity, which has its own launch URL.
AppRegistry.registerComponent(appName, () => {
  const dependencies = createNativeDependencies();
  return function Root() {
    return <App dependencies={dependencies} />;
  };
});
