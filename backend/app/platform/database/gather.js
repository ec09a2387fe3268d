import { setImmediate } from 'node:timers/promises';

/** Lets `waiting` grow to `full`, for as long as each pass of the event loop brings it more. */
export async function gather(waiting, full) {
  let size;
  await setImmediate();
  do {
    size = waiting.length;
    await setImmediate();
  } while (waiting.length > size && waiting.length < full);
}
