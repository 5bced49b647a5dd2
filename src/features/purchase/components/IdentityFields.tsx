import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { DOCUMENT_TYPES, VERIFICATION_METHODS, type DocumentType } from '../../../constants/enums';
import { useToday } from '../../../hooks/useToday';
import type { MessageKey } from '../../../i18n/resources';
import { useServices } from '../../../providers/RuntimeContext';
import { toJapanDate } from '../../../utils/japanTime';
import type { VerificationForm } from '../hooks/useVerificationForm';
import { allowsDocumentNumber, toVerificationInstant } from '../rules/identityDocument';

interface IdentityFieldsProps {
  form: VerificationForm;
  recentVerifiers: string[];
}

export function IdentityFields({ form, recentVerifiers }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  const docType = useController({ control, name: 'docType' }).field;
  const verifiedBy = useController({ control, name: 'verifiedBy' }).field;
  const { field: verifiedAt, fieldState: dateState } = useController({ control, name: 'verifiedAt' });
  const dateErrorKey = dateState.error?.message as MessageKey | undefined;

  function selectDocumentType(selectedType: DocumentType): void {
    if (!allowsDocumentNumber(selectedType)) form.setValue('docNumberLast4', '');
    docType.onChange(selectedType);
  }

  return (
    <FormProvider {...form}>
      <Field label={t('terms.field.documentType')}>
        <ChipGroup
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`terms.documentType.${value}`) }))}
          value={docType.value}
          onChange={selectDocumentType}
        />
      </Field>
      {docType.value === 'passport' && (
        <Banner tone="warning" message={t('customerStep.identity.passport')} />
      )}
      {allowsDocumentNumber(docType.value) ? (
        // No maxLength: it would cut a full number down to its first four characters instead of refusing it.
        <FormTextField
          name="docNumberLast4"
          nextName="verifiedBy"
          label={t('customerStep.identity.number')}
          hint={t('customerStep.identity.numberHint')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <Banner tone="info" icon="shield-checkmark-outline" message={t('customerStep.identity.noNumber')} />
      )}
      <Column gap="xs">
        <FormTextField name="verifiedBy" label={t('terms.field.verifiedBy')} autoCapitalize="words" />
        {recentVerifiers.length > 0 && (
          <ChipGroup
            options={recentVerifiers.map((name) => ({ value: name, label: name }))}
            value={verifiedBy.value}
            onChange={verifiedBy.onChange}
          />
        )}
      </Column>
      <Field label={t('terms.field.verificationMethod')}>
        <ChipGroup
          options={VERIFICATION_METHODS.map((value) => ({
            value,
            label: t(`terms.verificationMethod.${value}`),
          }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
      <DateField
        label={t('terms.field.verifiedAt')}
        value={toJapanDate(verifiedAt.value)}
        maximumDate={today}
        error={dateErrorKey && t(dateErrorKey)}
        onChange={(date) => verifiedAt.onChange(toVerificationInstant(date, clock.now()))}
      />
    </FormProvider>
  );
}
