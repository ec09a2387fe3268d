/** Gives `inTurn(step)`, which starts each step once the one before it has finished or failed. */
export function takeTurns() {
  let lastTurn = Promise.resolve();
  return (step) => {
    const turn = lastTurn.then(step);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
