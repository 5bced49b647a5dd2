import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import {
  findPriceHistory,
  findSerialNumberMatch,
  listItemSuggestions,
  type ItemSuggestion,
  type PriceHistory,
} from '../repository/itemHistoryRepository';

export function useItemSuggestions(query: string): ItemSuggestion[] {
  return useDatabaseQuery(['itemSuggestions', query], (db) => listItemSuggestions(db, query)).data ?? [];
}

/** Never returns the prices of the previous `itemName` while the current one loads. */
export function usePriceHistory(itemName: string): PriceHistory | null {
  const query = useDatabaseQuery(['priceHistory', itemName], (db) => findPriceHistory(db, itemName));
  return query.isPlaceholderData ? null : (query.data ?? null);
}

export function useSerialNumberWarning(serialNumber: string): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: match } = useDatabaseQuery(['serialNumberMatch', serialNumber], (db) =>
    findSerialNumberMatch(db, serialNumber),
  );
  if (!match) return null;
  return t(match.voided ? 'editor.serialInLedgerVoided' : 'editor.serialInLedger', {
    date: formatDate(match.date, language),
    number: match.transactionNumber,
  });
}
