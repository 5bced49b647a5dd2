import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Card } from '../../../components/ui/Card';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import { hasValidCheckDigit, normalizeInvoiceNumber } from '../../purchase/rules/invoiceDeclaration';
import type { CustomerProfileValues } from '../rules/customerProfile';

/** Requires a `FormProvider` whose form uses `createCustomerProfileSchema`. */
export function StaffFields(): ReactElement {
  const { t } = useTranslation();
  const { field: inputLang } = useController<CustomerProfileValues, 'inputLang'>({ name: 'inputLang' });
  const { field: warning } = useController<CustomerProfileValues, 'hasStaffWarning'>({
    name: 'hasStaffWarning',
  });
  const invoiceNumber = normalizeInvoiceNumber(
    useWatch<CustomerProfileValues, 'invoiceNumber'>({ name: 'invoiceNumber' }),
  );
  return (
    <>
      <Card>
        <Field label={t('customers.edit.inputLanguage')} hint={t('customers.edit.inputLanguageHint')}>
          <LanguageChips value={inputLang.value} onChange={inputLang.onChange} />
        </Field>
      </Card>
      <SectionTitle title={t('customers.edit.paymentSection')} />
      <Card>
        <FormTextField
          name="bankAccount"
          nextName="invoiceNumber"
          label={t('common.optional', { label: t('terms.field.bankAccount') })}
          hint={t('completion.bankAccountHint')}
          autoComplete="off"
        />
        <FormTextField
          name="invoiceNumber"
          nextName="staffNote"
          label={t('common.optional', { label: t('terms.field.invoiceNumber') })}
          hint={t('consent.invoice.numberHint')}
          warning={
            invoiceNumber && !hasValidCheckDigit(invoiceNumber)
              ? t('consent.invoice.checkDigitWarning')
              : null
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <SectionTitle title={t('customers.edit.staffSection')} />
      <Card>
        <FormTextField
          name="staffNote"
          label={t('customers.edit.staffNote')}
          hint={t('customers.edit.staffNoteHint')}
          multiline
        />
        <SwitchField
          label={t('customers.edit.warning')}
          hint={t('customers.edit.warningHint')}
          value={warning.value}
          onChange={warning.onChange}
        />
      </Card>
    </>
  );
}
