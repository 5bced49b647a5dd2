import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useToast } from '../../../providers/ToastProvider';
import { usePlanUsage } from '../../billing/hooks/usePlanUsage';
import { cancelTransaction } from '../../purchase/repository/transactionRepository';
import type { AppraisalListRow, AppraisalProgress } from '../repository/appraisalListRepository';
import { deleteAppraisal } from '../repository/appraisalRepository';
import { useStartAppraisal } from './useStartAppraisal';

interface AppraisalListActions {
  startAppraisal: () => Promise<void>;
  openAppraisal: (progress: AppraisalProgress) => unknown;
  confirmDeletion: (row: AppraisalListRow) => Promise<void>;
}

export function useAppraisalListActions(): AppraisalListActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const planUsage = usePlanUsage();
  const writeDeletion = useDatabaseWrite(deleteAppraisal);
  const writeCancellation = useDatabaseWrite(cancelTransaction);
  const creation = useStartAppraisal();

  const takeover = useAction(async (appraisalId: string) => {
    const isConfirmed = await confirm({
      title: t('appraisals.takeOver.title'),
      message: t('appraisals.takeOver.message'),
      confirmLabel: t('appraisals.takeOver.confirm'),
    });
    if (!isConfirmed) return;
    await writeCancellation(appraisalId);
    navigation.navigate('Quote', { appraisalId });
  });

  const deletion = useAction(async ({ id, number }: AppraisalListRow) => {
    const message = t('appraisals.delete.message', { number });
    const isConfirmed = await confirm({
      title: t('appraisals.delete.title'),
      message: planUsage.data?.pro ? message : `${message}\n${t('appraisals.delete.noRefund')}`,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDeletion(id);
    showToast({ tone: 'success', message: t('appraisals.delete.done') });
  });

  function openAppraisal({ id: appraisalId, status, transactionStatus }: AppraisalProgress): unknown {
    if (status === 'quoted') return navigation.navigate('Quote', { appraisalId });
    if (status !== 'converted') return navigation.navigate('AppraisalEditor', { appraisalId });
    if (transactionStatus === null) return takeover.run(appraisalId);
    return navigation.navigate(transactionStatus === 'consented' ? 'Completion' : 'Consent', { appraisalId });
  }

  return { startAppraisal: creation.run, openAppraisal, confirmDeletion: deletion.run };
}
