const INTERVAL_MS = 200;

/** Runs `task(isStopped)` over and over, one run at a time. Gives a function that stops it. */
export function keepRunning(task, log) {
  let stopped = false;
  let failing = false;
  let running;
  let timer;

  async function run() {
    try {
      await task(() => stopped);
      failing = false;
    } catch (err) {
      // Once for an outage, not five times a second.
      if (!failing) log.warn({ err }, 'Could not bring search up to date');
      failing = true;
    }
    if (!stopped) timer = setTimeout(() => (running = run()), INTERVAL_MS).unref();
  }
  running = run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
