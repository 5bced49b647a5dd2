import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useToast } from '../../../providers/ToastProvider';
import { AppError } from '../../../utils/AppError';
import { useStoreTransaction } from './useStoreTransaction';

/** Restores Pro from the store account, and shows the outcome as a toast. */
export function useRestorePurchases(): Action<[]> {
  const { t } = useTranslation();
  const showToast = useToast();
  const restorePurchases = useStoreTransaction('restore');
  return useAction(async () => {
    const result = await restorePurchases();
    if (result.status !== 'completed') return;
    const { pro, productId } = result.entitlement;
    if (!pro) throw new AppError(`The store account does not own ${productId}`, 'billing.nothingToRestore');
    showToast({ tone: 'success', message: t('billing.restored') });
  });
}
