import '@shopify/flash-list/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// The automatic cleanup first yields to the event loop, where pending timers would render outside act().
afterEach(cleanupAsync);

// Each test renders the whole app, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 15000 });
