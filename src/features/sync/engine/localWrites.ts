import type { Database } from '../../../db/database';

const DEBOUNCE_MS = 30;

interface LocalWriteObserver {
  /** Commits through this handle are not reported. */
  database: Database;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

/** Reports the user's commits but not the sync's own, which would start another sync without end. */
export function observeLocalWrites(database: Database): LocalWriteObserver {
  let localCommitCount = 0;
  return {
    database: {
      ...database,
      async write(operation) {
        const result = await database.write(operation);
        // The subscription below has already counted this commit.
        localCommitCount = Math.max(0, localCommitCount - 1);
        return result;
      },
    },
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = database.subscribe(() => {
        localCommitCount += 1;
        timer ??= setTimeout(() => {
          timer = undefined;
          if (localCommitCount > 0) listener();
          localCommitCount = 0;
        }, DEBOUNCE_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
