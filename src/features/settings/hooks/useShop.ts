import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { Shop } from '../../../types/records';
import { getShop } from '../repository/shopRepository';

export function useShop(): UseQueryResult<Shop> {
  return useDatabaseQuery(['shop'], getShop);
}
