/** Returns a function that runs async operations one at a time, in call order, also after a failure. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  };
}
