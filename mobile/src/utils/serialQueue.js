/** Returns a function that runs async tasks one at a time, in order, and passes on their results. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
