import { useNavigation } from '@react-navigation/native';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { AppError } from '../../../utils/AppError';
import { useAppraisalListActions } from '../../appraisals/hooks/useAppraisalListActions';
import { reissuePurchase } from '../repository/reissueRepository';

/** Opens the corrected appraisal at its current step, or the Paywall if creating it exceeds the free limit. */
export function useReissue(transactionId: string): Action<[]> {
  const navigation = useNavigation();
  const { openAppraisal } = useAppraisalListActions();
  const saveReissue = useDatabaseWrite(reissuePurchase);
  return useAction(async () => {
    try {
      await openAppraisal(await saveReissue(transactionId));
    } catch (error) {
      if (!(error instanceof AppError && error.messageKey === 'errors.freeLimitReached')) throw error;
      navigation.navigate('Paywall');
    }
  });
}
