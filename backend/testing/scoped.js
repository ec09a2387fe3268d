import { onTestFinished } from 'vitest';
import { createSandbox } from './databases.js';
import { startServer } from './processes.js';

// Places and servers that are cleared away when the test that made them ends.

export async function sandboxForTest(engine) {
  const sandbox = await createSandbox(engine);
  onTestFinished(() => sandbox.remove());
  return sandbox;
}

export async function serverForTest(sandbox, options) {
  const server = await startServer(sandbox, options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Keeps eight tills selling 10.00 at a time. `stop()` returns the ids of the acknowledged sales. */
export function keepSelling(till, member) {
  const acknowledged = [];
  let going = true;
  const lanes = Array.from({ length: 8 }, async () => {
    while (going) {
      const sale = await till.sell(member, '10.00').catch(() => null);
      if (!sale) return;
      acknowledged.push(sale.id);
    }
  });
  return {
    acknowledged,
    async stop() {
      going = false;
      await Promise.all(lanes);
      return acknowledged;
    },
  };
}

export async function purchaseIdsOf(member) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.get(`/me/purchases?limit=100${cursor && `&cursor=${cursor}`}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}
