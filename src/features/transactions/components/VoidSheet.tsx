import type { ReactElement } from 'react';
import { FormProvider, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { useToast } from '../../../providers/ToastProvider';
import type { Purchase } from '../../../types/purchase';
import { formatDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';
import { getMonth, toJapanDate } from '../../../utils/japanTime';
import { voidTransaction } from '../repository/voidRepository';
import type { VoidForm } from '../rules/voidForm';

interface VoidSheetProps {
  purchase: Purchase;
  /** Owned by the caller, so that the reason survives a dismissal of the sheet. */
  form: UseFormReturn<VoidForm>;
  onClose: () => void;
}

/** Shown while mounted. */
export function VoidSheet({ purchase, form, onClose }: VoidSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const currentMonth = getMonth(useToday());
  const purchaseMonth = getMonth(toJapanDate(purchase.completedAt));
  const returnField = useController({ control: form.control, name: 'areGoodsReturned' }).field;
  const saveVoid = useDatabaseWrite(voidTransaction);
  const submit = useAction(
    () =>
      form.handleSubmit(async ({ reason, areGoodsReturned }) => {
        await saveVoid(purchase.id, reason, { areGoodsReturned });
        onClose();
        showToast({ tone: 'success', message: t('transactionDetail.voided') });
      })(),
    'inline',
  );

  return (
    <BottomSheet title={t('transactionDetail.voidTitle')} onClose={onClose}>
      <Text color="secondary">
        {t('transactionDetail.voidExplanation', {
          number: purchase.number,
          amount: formatYen(purchase.total, language),
        })}
      </Text>
      {purchaseMonth < currentMonth && (
        <Banner
          tone="warning"
          title={t('transactionDetail.earlierMonthTitle', {
            month: formatDate(purchaseMonth, language, 'month'),
          })}
          message={t('transactionDetail.earlierMonthMessage')}
        />
      )}
      <FormProvider {...form}>
        <FormTextField name="reason" label={t('transactionDetail.reason')} returnKeyType="done" />
      </FormProvider>
      <SwitchField
        label={t('transactionDetail.goodsReturned')}
        hint={t('transactionDetail.goodsReturnedHint')}
        value={returnField.value}
        onChange={returnField.onChange}
      />
      {submit.errorMessage && <Banner tone="error" message={submit.errorMessage} />}
      <Button
        variant="danger"
        label={t('transactionDetail.voidAction')}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      <Button variant="secondary" label={t('common.back')} onPress={onClose} />
    </BottomSheet>
  );
}
