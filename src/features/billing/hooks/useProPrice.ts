import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../providers/RuntimeContext';
import { awaitStoreResponse } from '../rules/storeRequest';

export function useProPrice(): UseQueryResult<string> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['proPrice'],
    queryFn: () => awaitStoreResponse(billing.getPrice()),
    // A database commit invalidates every other query, but does not affect the price.
    staleTime: 'static',
  });
}
