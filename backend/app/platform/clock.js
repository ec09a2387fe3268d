export const systemClock = { now: () => Date.now() };

/** Node's clock with an offset, for living through a year in the demo and in tests. It keeps running. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
    reset() {
      offset = 0;
    },
  };
}
