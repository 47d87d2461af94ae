/** Runs the work for each key one at a time in this process, in the order that it came. */
export function createTurns() {
  const lastInLine = new Map<string, Promise<unknown>>();
  return <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const turn = lastInLine.get(key)?.then(work, work) ?? work();
    lastInLine.set(key, turn);
    return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
  };
}
