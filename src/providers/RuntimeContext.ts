import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/types';
import type { SettingsState } from '../store/settingsStore';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires AppProviders');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSettings<Value>(selector: (settings: SettingsState) => Value): Value {
  return useStore(useRuntime().settingsStore, selector);
}
