import { flushPromises } from './support/createFakePhone';
import { launchAdapters } from './support/launchAdapters';

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the native state %p as %p', async (isConnected, expectedValue) => {
  const { connectivity, phone } = await launchAdapters();
  const listener = jest.fn();
  connectivity.onChange(listener);
  await flushPromises();

  await phone.emitEvent('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const { connectivity, phone } = await launchAdapters();
  connectivity.onChange(() => {});

  await phone.emitEvent('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});
