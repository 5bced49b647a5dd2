/** The pause after a sync, as a multiple of its duration. */
const PAUSE_FACTOR = 3;
const MAX_PAUSE_MS = 1000;

interface PullThrottle {
  /** Triggers a sync now, or at the end of the current pause unless another sync starts first. */
  requestPull: () => void;
  handleSyncStart: () => void;
  handleSyncEnd: () => void;
  cancel: () => void;
}

/** Spaces the pulls that the server's announcements cause, so that a slower server receives fewer of them. */
export function createPullThrottle(triggerSync: () => void): PullThrottle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let syncStartMs = 0;
  let isPaused = false;
  let isPullPending = false;

  function endPause(): void {
    isPaused = false;
    if (isPullPending) triggerSync();
  }

  return {
    requestPull() {
      isPullPending = true;
      if (!isPaused) triggerSync();
    },
    handleSyncStart() {
      clearTimeout(timer);
      syncStartMs = performance.now();
      isPaused = true;
      isPullPending = false;
    },
    handleSyncEnd() {
      timer = setTimeout(endPause, Math.min((performance.now() - syncStartMs) * PAUSE_FACTOR, MAX_PAUSE_MS));
    },
    cancel: () => clearTimeout(timer),
  };
}
