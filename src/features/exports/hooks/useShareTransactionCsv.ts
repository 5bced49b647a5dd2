import { useAction, type Action } from '../../../hooks/useAction';
import { prepareTransactionCsv } from '../repository/exporters';
import { useShareCsv } from './useShareCsv';

export function useShareTransactionCsv(transactionId: string): Action<[]> {
  const shareCsv = useShareCsv();
  return useAction(() => shareCsv((db) => prepareTransactionCsv(db, transactionId)));
}
