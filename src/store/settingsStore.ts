import { createStore, type StoreApi } from 'zustand';
import type { Language } from '../constants/languages';
import { matchLanguage } from '../i18n';
import type { Services } from '../services/types';

const STORAGE_KEY = 'settings';

/** The screen that the seller holds. While it is set, only the staff PIN leads anywhere else. */
export interface ApplicantLock {
  step: 'details' | 'consent' | 'finished';
  appraisalId: string;
  language: Language;
}

/** Settings of this device. They are never synced. */
export interface Settings {
  interfaceLanguage: Language;
  defaultApplicantLanguage: Language;
  applicantLock: ApplicantLock | null;
}

export interface SettingsState extends Settings {
  /** Takes effect only once it is stored, so that what is on screen survives a restart. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function loadSettingsStore({
  settingsStorage,
  system,
}: Services): Promise<StoreApi<SettingsState>> {
  const storedSettings = JSON.parse(
    (await settingsStorage.getItem(STORAGE_KEY)) ?? '{}',
  ) as Partial<Settings>;
  return createStore<SettingsState>((set, get) => ({
    interfaceLanguage: matchLanguage(system.getPreferredLocales()),
    defaultApplicantLanguage: 'ja',
    applicantLock: null,
    ...storedSettings,
    async updateSettings(changes) {
      await settingsStorage.setItem(STORAGE_KEY, JSON.stringify({ ...get(), ...changes }));
      set(changes);
    },
  }));
}
