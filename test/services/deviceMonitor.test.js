import { AppState } from 'react-native';
import {
  locateUser,
  selectHasBeenForeground,
  selectLocationStatus,
  selectPosition,
} from '../../src/store/deviceSlice';
import { createFakeServer } from '../fakes/fakeServer';
import { createPhone, setAppState, startRuntime } from '../support/phone';

beforeEach(() => {
  createFakeServer([]);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('after a launch in the %s state, hasBeenForeground is %s', async (appState, expectedValue) => {
  AppState.currentState = appState;

  const { store } = await startRuntime();

  expect(selectHasBeenForeground(store.getState())).toBe(expectedValue);
});

test('reads the position when a background launch becomes active', async () => {
  AppState.currentState = 'background';
  const { store } = await startRuntime(createPhone({ permissions: { location: 'granted' } }));
  expect(selectPosition(store.getState())).toBeNull();

  await setAppState('active');

  expect(selectPosition(store.getState())).not.toBeNull();
});

test('does not report location as denied while the iOS prompt is open', async () => {
  const phone = createPhone();
  phone.showPrompt.mockReturnValue(new Promise(() => {}));
  const { store } = await startRuntime(phone);
  store.dispatch(locateUser());

  await setAppState('inactive');

  expect(selectLocationStatus(store.getState())).toBe('locating');
});
