import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate, formatDateTime } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';
import { toJapanDate } from '../../../utils/japanTime';
import type { PaymentForm } from '../hooks/useCompletion';
import type { UnfinishedPurchase } from '../repository/transactionRepository';
import { hasVerificationTime } from '../rules/identityDocument';
import {
  formatTransactionPurpose,
  PRECIOUS_METALS_THRESHOLD_YEN,
  PURPOSE_PRESETS,
  requiresPreciousMetalsRecord,
} from '../rules/preciousMetals';

interface PreciousMetalsFieldsProps {
  form: PaymentForm;
  purchase: UnfinishedPurchase;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Renders nothing unless the lines and the selected payment method require the record. */
export function PreciousMetalsFields({
  form,
  purchase,
  onLayout,
}: PreciousMetalsFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [paymentMethod, purpose] = useWatch({
    control: form.control,
    name: ['paymentMethod', 'transactionPurpose'],
  });
  if (!requiresPreciousMetalsRecord(purchase.activeLines, paymentMethod)) return null;
  const { verifiedAt } = purchase.verification;
  const threshold = formatYen(PRECIOUS_METALS_THRESHOLD_YEN, language);

  return (
    <FormProvider {...form}>
      <Column onLayout={onLayout}>
        <SectionTitle title={t('completion.preciousMetals.title')} />
        <Card>
          <Text variant="small" color="secondary">
            {t('completion.preciousMetals.notice', { threshold })}
          </Text>
          <Column gap="xs">
            <FormTextField
              name="transactionPurpose"
              label={t('completion.preciousMetals.purpose')}
              placeholder={t('completion.preciousMetals.purposePlaceholder')}
              value={formatTransactionPurpose(purpose, t)}
              returnKeyType="done"
            />
            <ChipGroup<string>
              options={PURPOSE_PRESETS.map((preset) => ({
                value: preset,
                label: formatTransactionPurpose(preset, t),
              }))}
              value={purpose}
              onChange={(preset) => form.setValue('transactionPurpose', preset, { shouldValidate: true })}
            />
          </Column>
          {hasVerificationTime(verifiedAt) ? (
            <LabeledValue
              label={t('completion.preciousMetals.verifiedAt')}
              value={formatDateTime(verifiedAt, language)}
            />
          ) : (
            <FormTextField
              name="verificationTime"
              label={t('completion.preciousMetals.time')}
              hint={t('completion.preciousMetals.timeHint', {
                date: formatDate(toJapanDate(verifiedAt), language),
              })}
              keyboardType="numbers-and-punctuation"
              autoComplete="off"
              returnKeyType="done"
            />
          )}
        </Card>
        <Banner
          tone="warning"
          icon="id-card-outline"
          title={t('completion.preciousMetals.documentTitle')}
          message={t('completion.preciousMetals.documentDuty')}
        />
        <Banner
          tone="warning"
          title={t('completion.preciousMetals.bullionTitle')}
          message={t('completion.preciousMetals.bullionDuty', { threshold })}
        />
      </Column>
    </FormProvider>
  );
}
