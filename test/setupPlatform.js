import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A React or router warning fails the test that caused it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    throw new Error(format(...parts));
  });
});
