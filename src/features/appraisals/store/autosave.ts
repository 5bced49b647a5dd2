import type { Database } from '../../../db/database';
import { deleteAppraisal, getAppraisalDetail } from '../repository/appraisalRepository';
import { saveDraftChanges } from '../repository/draftRepository';
import { collectChanges, markSaved, mergeAppraisal } from '../rules/appraisalDraft';
import type { EditorStore } from './editorStore';

const SAVE_DELAY_MS = 400;

export interface Autosave {
  /** Starts loading and saving. Returns the function that flushes and stops. */
  start: () => () => void;
  /** Saves pending changes now, and returns false on failure. Never rejects. */
  flush: () => Promise<boolean>;
  reload: () => void;
  /** Deletes the appraisal. Nothing is read or saved afterwards. */
  deleteAppraisal: () => Promise<void>;
}

/** Reads and saves share one queue, so a read never predates a finished save and the appraisal is created once. */
export function createAutosave(store: EditorStore, database: Database): Autosave {
  let queueTail: Promise<unknown> = Promise.resolve();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isReloadQueued = false;
  let isDeleted = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function loadAppraisal(): Promise<void> {
    isReloadQueued = false;
    const { appraisalId } = store.getState();
    if (appraisalId === null || isDeleted) return;
    try {
      const detail = await getAppraisalDetail(database.reader, appraisalId);
      store.setState((state) => ({
        ...mergeAppraisal(state, detail, state.focus),
        appraisal: detail.appraisal,
        expandedKey: state.isLoaded ? state.expandedKey : (detail.lines.at(-1)?.id ?? null),
        isLoaded: true,
        loadError: null,
      }));
    } catch (error) {
      store.setState({ loadError: error as Error });
    }
  }

  async function saveChanges(): Promise<boolean> {
    const state = store.getState();
    const changes = isDeleted ? null : collectChanges(state);
    try {
      if (changes) {
        // The first save writes the whole header, which includes the initial customer.
        const header = state.appraisalId === null ? state.header.values : changes.header;
        const { appraisalId, addedIdsByKey } = await database.write((context) =>
          saveDraftChanges(context, state.appraisalId, { ...changes, header }),
        );
        store.setState((current) => ({ ...markSaved(current, changes, addedIdsByKey), appraisalId }));
      }
      store.setState({ saveError: null });
      return true;
    } catch (error) {
      store.setState({ saveError: error as Error });
      return false;
    }
  }

  function reload(): void {
    if (isReloadQueued) return;
    isReloadQueued = true;
    void enqueueTask(loadAppraisal);
  }

  function flush(): Promise<boolean> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return enqueueTask(saveChanges);
  }

  function start(): () => void {
    const unsubscribeFromDatabase = database.subscribe(reload);
    const unsubscribeFromStore = store.subscribe((state, previous) => {
      // The timer is not restarted, so continuous typing cannot postpone a save.
      if (state.lines !== previous.lines || state.header !== previous.header)
        saveTimer ??= setTimeout(flush, SAVE_DELAY_MS);
      // Adopts a stored change that was withheld from the focused field.
      if (previous.focus && state.focus !== previous.focus) reload();
    });
    reload();
    return () => {
      unsubscribeFromDatabase();
      unsubscribeFromStore();
      void flush();
    };
  }

  return {
    start,
    flush,
    reload,
    deleteAppraisal: () =>
      enqueueTask(async () => {
        const { appraisalId } = store.getState();
        if (appraisalId) await database.write((context) => deleteAppraisal(context, appraisalId));
        isDeleted = true;
      }),
  };
}
