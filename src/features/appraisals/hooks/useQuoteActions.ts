import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/types';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useToast } from '../../../providers/ToastProvider';
import { formatDate } from '../../../utils/formatDate';
import {
  changeAppraisalStatus,
  updateAppraisal,
  type AppraisalChanges,
} from '../repository/appraisalRepository';
import type { Quote } from '../repository/quoteRepository';
import { assertPurchasable, isQuoteExpired } from '../rules/appraisalStatus';

interface QuoteActions {
  isExpired: boolean;
  update: Action<[AppraisalChanges]>;
  decline: Action<[]>;
  proceed: Action<[]>;
  editItems: () => void;
}

export function useQuoteActions({ appraisal, activeLines, validUntil }: Quote): QuoteActions {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Quote'>['navigation']>();
  const language = useLanguage();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveChanges = useDatabaseWrite(updateAppraisal);
  const saveStatus = useDatabaseWrite(changeAppraisalStatus);
  const isExpired = isQuoteExpired(validUntil, useToday());
  const appraisalId = appraisal.id;

  const update = useAction((changes: AppraisalChanges) => saveChanges(appraisalId, changes));

  const decline = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('quote.decline.title'),
      message: t('quote.decline.message'),
      confirmLabel: t('quote.decline.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveStatus(appraisalId, 'declined');
    showToast({ tone: 'success', message: t('quote.decline.done') });
    navigation.popToTop();
  });

  const proceed = useAction(async () => {
    assertPurchasable(activeLines);
    const canProceed =
      !isExpired ||
      (await confirm({
        title: t('quote.expired.title'),
        message: t('quote.expired.message', { date: formatDate(validUntil, language) }),
        confirmLabel: t('quote.expired.confirm'),
      }));
    if (canProceed) navigation.navigate('CustomerStep', { appraisalId });
  });

  return {
    isExpired,
    update,
    decline,
    proceed,
    editItems: () => navigation.popTo('AppraisalEditor', { appraisalId }),
  };
}
