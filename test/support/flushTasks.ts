/** Lets the pending promises, database writes and service calls settle. */
export async function flushTasks() {
  for (let turnIndex = 0; turnIndex < 10; turnIndex += 1) {
    await new Promise((resolve) => setImmediate(resolve));
  }
}
