import { useStore } from 'zustand';
import { useRuntime } from '../../../providers/RuntimeContext';
import type { SyncEngine, SyncState } from '../engine/types';

export function useSyncEngine(): SyncEngine {
  return useRuntime().syncEngine;
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine().store, selector);
}
