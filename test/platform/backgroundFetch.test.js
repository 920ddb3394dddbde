import { launchAdapters } from './support/launchAdapters';

const HEADLESS_LAUNCH = { platform: 'android', appState: 'background' };
const STATUS_DENIED = 1;
const fetchEvent = { taskId: 'task-1', timeout: false };

test('schedules nothing until it is started', async () => {
  const { RNBackgroundFetch, phone } = await launchAdapters();

  await phone.setAppState('active');

  expect(RNBackgroundFetch.configure).not.toHaveBeenCalled();
});

test('schedules a fetch that survives termination and reboot', async () => {
  const { backgroundDelivery, RNBackgroundFetch } = await launchAdapters();

  await backgroundDelivery.startFetch();

  expect(RNBackgroundFetch.configure).toHaveBeenCalledWith(
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }),
  );
});

test('schedules nothing while Background App Refresh is off', async () => {
  const { backgroundDelivery, RNBackgroundFetch } = await launchAdapters();
  RNBackgroundFetch.status.mockResolvedValue(STATUS_DENIED);

  await backgroundDelivery.startFetch();

  expect(RNBackgroundFetch.configure).not.toHaveBeenCalled();
});

test('defers rescheduling until an Android activity is active', async () => {
  const { backgroundDelivery, RNBackgroundFetch, phone } = await launchAdapters(HEADLESS_LAUNCH);
  await backgroundDelivery.startFetch();
  expect(RNBackgroundFetch.configure).not.toHaveBeenCalled();

  await phone.setAppState('active');

  expect(RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('cancels the schedule', async () => {
  const { backgroundDelivery, RNBackgroundFetch } = await launchAdapters();

  await backgroundDelivery.stopFetch();

  expect(RNBackgroundFetch.stop).toHaveBeenCalledTimes(1);
});

test('runs the listener and finishes the task', async () => {
  const { backgroundDelivery, RNBackgroundFetch, phone } = await launchAdapters();
  const listener = jest.fn();
  backgroundDelivery.onFetch(listener);
  await backgroundDelivery.startFetch();

  await phone.emitEvent('fetch', fetchEvent);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a headless task whose listener rejects', async () => {
  const { backgroundDelivery, RNBackgroundFetch, phone } = await launchAdapters(HEADLESS_LAUNCH);
  backgroundDelivery.onFetch(() => Promise.reject(new Error('Network Error')));

  const task = phone.runHeadlessTask('BackgroundFetch', fetchEvent);

  await expect(task).rejects.toThrow('Network Error');
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a timed-out task without running the listener', async () => {
  const { backgroundDelivery, RNBackgroundFetch, phone } = await launchAdapters(HEADLESS_LAUNCH);
  const listener = jest.fn();
  backgroundDelivery.onFetch(listener);

  await phone.runHeadlessTask('BackgroundFetch', { ...fetchEvent, timeout: true });

  expect(listener).not.toHaveBeenCalled();
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
