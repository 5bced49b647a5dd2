import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Stack';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import type { IconName } from '../../../components/ui/Icon';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../constants/enums';
import type { PaymentForm } from '../hooks/useCompletion';

const PAYMENT_ICONS: Record<PaymentMethod, IconName> = { cash: 'cash-outline', transfer: 'business-outline' };

export function PaymentFields({ form }: { form: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'paymentMethod' }).field;
  return (
    <FormProvider {...form}>
      <Column role="radiogroup" aria-label={t('terms.field.paymentMethod')}>
        {PAYMENT_METHODS.map((method) => (
          <ChoiceCard
            key={method}
            icon={PAYMENT_ICONS[method]}
            title={t(`terms.paymentMethod.${method}`)}
            description={t(`completion.payment.${method}`)}
            isSelected={method === value}
            onSelect={() => onChange(method)}
          />
        ))}
      </Column>
      {value === 'transfer' && (
        <FormTextField
          name="bankAccount"
          label={t('common.optional', { label: t('terms.field.bankAccount') })}
          hint={t('completion.bankAccountHint')}
          autoComplete="off"
          returnKeyType="done"
        />
      )}
    </FormProvider>
  );
}
