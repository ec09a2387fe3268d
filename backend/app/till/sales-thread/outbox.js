/** Gathers messages until `schedule` runs, since one message between threads costs as much as many. */
export function createOutbox(port, schedule) {
  const waiting = [];
  return (message) => {
    if (waiting.push(message) === 1) schedule(() => port.postMessage(waiting.splice(0)));
  };
}
