import { afterAll, beforeAll, describe } from 'vitest';
import { createSandbox, ENGINES } from './databases.js';
import { startStandIn } from './stand-in.js';

/**
 * Runs a suite against a stand-in on each database. `define` gets an object that holds the stand-in
 * (and `sandbox`) once tests run. They share it, so each makes its own members and units.
 */
export function describeOnEachDatabase(title, define, { env, ...options } = {}) {
  describe.each(ENGINES)(`${title} (%s)`, (engine) => {
    const standIn = { engine };
    beforeAll(async () => {
      standIn.sandbox = await createSandbox(engine);
      const started = await startStandIn({ ...options, env: { ...standIn.sandbox.env, ...env } });
      Object.assign(standIn, started);
    });
    afterAll(async () => {
      await standIn.close?.();
      await standIn.sandbox.remove();
    });
    define(standIn);
  });
}
