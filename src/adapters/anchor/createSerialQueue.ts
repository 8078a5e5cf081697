/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue(): (task: () => Promise<unknown>) => Promise<void> {
  let previousTask: Promise<unknown> = Promise.resolve();
  return async function enqueueTask(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    await result;
  };
}
