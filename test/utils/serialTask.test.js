import { createSerialTask } from '../../src/utils/serialTask';

test('calls during a run share one further run', async () => {
  const task = jest.fn().mockImplementationOnce(async () => {
    requestRun();
    requestRun();
  });
  const requestRun = createSerialTask(task);

  await requestRun();
  await new Promise(setImmediate);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('done');
  const requestRun = createSerialTask(task);
  await requestRun().catch(() => {});

  await expect(requestRun()).resolves.toBe('done');
});
