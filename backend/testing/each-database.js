import { afterAll, beforeAll, describe } from 'vitest';
import { createPlace, ENGINES } from './databases.js';
import { startStandIn } from './stand-in.js';

/**
 * Runs a suite against a stand-in on each database. `define` gets an object that holds the stand-in
 * (and `place`) once tests run. They share it, so each makes its own members and units.
 */
export function describeOnEachDatabase(title, define, { env, ...options } = {}) {
  describe.each(ENGINES)(`${title} (%s)`, (engine) => {
    const standIn = { engine };
    beforeAll(async () => {
      standIn.place = await createPlace(engine);
      const started = await startStandIn({ ...options, env: { ...standIn.place.env, ...env } });
      Object.assign(standIn, started);
    });
    afterAll(async () => {
      await standIn.close?.();
      await standIn.place.remove();
    });
    define(standIn);
  });
}
