/** Mocks of native code that libraries ship. Our own are in `__mocks__/`, one file a module. */
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's WebSocket needs native code, and the tests talk to the real server.
globalThis.WebSocket = require('ws');

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
