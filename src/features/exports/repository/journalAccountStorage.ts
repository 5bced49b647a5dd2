import type { KeyValueStorage } from '../../../services/types';
import { DEFAULT_JOURNAL_ACCOUNTS, type JournalAccounts } from '../rules/journalAccounts';

const STORAGE_KEY = 'journalAccounts';

export async function loadJournalAccounts(storage: KeyValueStorage): Promise<JournalAccounts> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? DEFAULT_JOURNAL_ACCOUNTS : (JSON.parse(json) as JournalAccounts);
}

export function saveJournalAccounts(storage: KeyValueStorage, accounts: JournalAccounts): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(accounts));
}
