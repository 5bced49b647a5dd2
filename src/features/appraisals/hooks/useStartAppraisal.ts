import { useNavigation } from '@react-navigation/native';
import { useAction, type Action } from '../../../hooks/useAction';
import { usePlanUsage } from '../../billing/hooks/usePlanUsage';

/** Opens an empty editor, with `customerId` attached if given, or the Paywall at the free limit. */
export function useStartAppraisal(customerId?: string): Action<[]> {
  const navigation = useNavigation();
  const planUsage = usePlanUsage();
  return useAction(async () => {
    // The cached count is stale for a moment after the editor closes.
    const { data } = await planUsage.refetch({ throwOnError: true });
    if (data?.isLimitReached) navigation.navigate('Paywall');
    else navigation.navigate('AppraisalEditor', { customerId });
  });
}
