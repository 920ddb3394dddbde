/** Returns `enqueue(task)`, which runs `task` after all earlier ones and settles with its result. */
export function createTaskQueue() {
  let lastRun = Promise.resolve();
  return function enqueue(task) {
    lastRun = lastRun.then(task, task);
    return lastRun;
  };
}
