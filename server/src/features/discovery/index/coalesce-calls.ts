/**
 * Runs `task` one call at a time. Every caller gets a run that starts after its
 * call, and callers that arrive during one run share the next.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let currentRun: Promise<Result> | undefined;
  let nextRun: Promise<Result> | undefined;

  async function runAfterCurrent(): Promise<Result> {
    await Promise.allSettled([currentRun]);
    nextRun = undefined;
    currentRun = task();
    return currentRun;
  }

  return () => (nextRun ??= runAfterCurrent());
}
