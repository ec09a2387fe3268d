/** Runs `task(isStopped)` over and over, one run at a time. Returns a function that stops it. */
export function repeatTask(task, { name, intervalMs, log }) {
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
      if (!failing) log.warn({ err, task: name }, 'A background task failed');
      failing = true;
    }
    if (!stopped) timer = setTimeout(() => (running = run()), intervalMs).unref();
  }
  running = run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
