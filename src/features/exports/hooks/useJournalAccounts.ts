import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../providers/RuntimeContext';
import { loadJournalAccounts, saveJournalAccounts } from '../repository/journalAccountStorage';
import type { JournalAccounts } from '../rules/journalAccounts';

const QUERY_KEY = ['journalAccounts'];

export function useJournalAccounts(): UseQueryResult<JournalAccounts> {
  const { settingsStorage } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => loadJournalAccounts(settingsStorage) });
}

export function useSaveJournalAccounts(): (accounts: JournalAccounts) => Promise<void> {
  const { settingsStorage } = useServices();
  const queryClient = useQueryClient();
  return async (accounts) => {
    await saveJournalAccounts(settingsStorage, accounts);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
