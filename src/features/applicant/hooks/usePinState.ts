import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../providers/RuntimeContext';
import { getPinState, type PinState } from '../repository/pinRepository';

/** Secure storage sends no change events, so call `refetch` after each write. */
export function usePinState(): UseQueryResult<PinState> {
  const services = useServices();
  return useQuery({ queryKey: ['pinState'], queryFn: () => getPinState(services), staleTime: 0 });
}
