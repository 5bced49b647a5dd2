import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import { useStoreTransaction } from './useStoreTransaction';

/** The caller shows `errorMessage`. `isPending` means that the store awaits approval or payment. */
export function useBuyPro(): Action<[]> & { isPending: boolean } {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const buyPro = useStoreTransaction('buy');
  const [isPending, setIsPending] = useState(false);
  const action = useAction(async () => {
    const { status } = await buyPro();
    setIsPending(status === 'pending');
    if (status !== 'completed') return;
    haptics.notify('success');
    showToast({ tone: 'success', message: t('billing.purchased') });
  }, 'inline');
  return { ...action, isPending };
}
