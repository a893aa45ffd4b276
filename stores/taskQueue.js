/**
 * Returns `enqueueTask(task)`, which runs the async function `task` after all earlier tasks have
 * settled, and returns its result.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
