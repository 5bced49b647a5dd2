export interface SerialTask {
  /** Resolves after a run that began after the call. Calls during a run share one further run. */
  run: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

/** Runs `task`, which must not reject, one at a time. */
export function createSerialTask(task: () => Promise<void>): SerialTask {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return {
    run() {
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(() => {
          isQueued = false;
          return task();
        });
      }
      return lastRun;
    },
    waitUntilIdle: () => lastRun,
  };
}
