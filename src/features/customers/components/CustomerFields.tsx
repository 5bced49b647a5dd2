import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Stack';
import type { CustomerFormValues } from '../rules/customerForm';
import { BirthDateField } from './BirthDateField';
import { OccupationField } from './OccupationField';

/** A seller's details. Autofill is off, because the phone belongs to the shop and not to the seller. */
export function CustomerFields<Values extends CustomerFormValues, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <Column gap="md">
        <FormTextField
          name="name"
          nextName="kana"
          label={t('terms.field.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          name="kana"
          nextName="birthDate.year"
          label={t('common.optional', { label: t('terms.field.kana') })}
          autoComplete="off"
        />
        <BirthDateField />
        <FormTextField
          name="address"
          nextName="occupation"
          label={t('terms.field.address')}
          language="ja"
          autoComplete="off"
          multiline
        />
        <OccupationField />
        <FormTextField
          name="phone"
          label={t('common.optional', { label: t('terms.field.phone') })}
          keyboardType="phone-pad"
          autoComplete="off"
        />
      </Column>
    </FormProvider>
  );
}
