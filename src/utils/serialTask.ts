/**
 * Returns a function that runs `task` one call at a time. Calls made during a run share one
 * further run, so each caller's promise covers a run that started after its call.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  const startRun = () => {
    isRunQueued = false;
    return task();
  };
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
