/**
 * Runs `steps`, functions that query `connection`, in order, and returns their results. PostgreSQL
 * gets the first query of each in one round trip, so a step must not need an earlier one's result.
 */
export async function inPipeline(connection, steps) {
  const socket = connection.client.handle?.connection?.stream;
  const results = [];
  if (!socket) {
    for (const step of steps) results.push(await step());
    return results;
  }
  socket.cork();
  try {
    for (const step of steps) results.push(step());
  } finally {
    socket.uncork();
    // No step may go on querying once its transaction has been given up.
    await Promise.allSettled(results);
  }
  return Promise.all(results);
}
