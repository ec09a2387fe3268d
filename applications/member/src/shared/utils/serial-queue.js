/** Returns `enqueue(step)`, which starts each step once the one before it has finished or failed. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return (step) => {
    const result = tail.then(step);
    tail = result.catch(() => {});
    return result;
  };
}
