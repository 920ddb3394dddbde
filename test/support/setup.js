import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';
import { FakeWebSocket } from '../fakes/fakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

global.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
});

// Both come from inside @gorhom/bottom-sheet: it passes dependency arrays to Reanimated for its
// web build, and it looks up a native view handle, which the test renderer does not have.
const BOTTOM_SHEET_WARNING = /Dependencies should only be used on the web|scrollable node handle/;

// Any other warning fails its test. A test that expects one replaces the method with its own mock.
let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const methodName of ['warn', 'error']) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const messages = consoleMessages.filter(message => !BOTTOM_SHEET_WARNING.test(message));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
