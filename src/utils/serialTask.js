/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one
 * further run. Each call resolves when a run that started after it has finished.
 */
export function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun() {
    isQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
