import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getQuote, type Quote } from '../repository/quoteRepository';

export function useQuote(appraisalId: string): UseQueryResult<Quote> {
  return useDatabaseQuery(['quote', appraisalId], (db) => getQuote(db, appraisalId));
}
