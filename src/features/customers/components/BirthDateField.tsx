import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Stack';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { MessageKey } from '../../../i18n/resources';
import { calculateAge, parseBirthDate } from '../../../utils/birthDate';
import type { CustomerFormValues } from '../rules/customerForm';
import { describeBirthDate } from '../rules/describeBirthDate';

export function BirthDateField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { control } = useFormContext<CustomerFormValues>();
  const birthDate = parseBirthDate(useWatch({ control, name: 'birthDate' }));
  const errorKey = useFormState({ control }).errors.birthDate?.year?.message as MessageKey | undefined;

  // The schema reports every problem on the year, so each part validates the year again.
  const sharedProps = { error: null, isInvalid: Boolean(errorKey), dependentName: 'birthDate.year' };
  const summary =
    birthDate && birthDate <= today
      ? describeBirthDate(birthDate, calculateAge(birthDate, today), language)
      : null;

  return (
    <Column gap="xs">
      <Row align="flex-end">
        <FormTextField
          {...sharedProps}
          name="birthDate.year"
          nextName="birthDate.month"
          label={t('customerForm.year')}
          placeholder={t('customerForm.yearPlaceholder')}
          keyboardType="numbers-and-punctuation"
          containerStyle={styles.year}
        />
        <FormTextField
          {...sharedProps}
          name="birthDate.month"
          nextName="birthDate.day"
          label={t('customerForm.month')}
          keyboardType="number-pad"
          containerStyle={styles.part}
        />
        <FormTextField
          {...sharedProps}
          name="birthDate.day"
          nextName="address"
          label={t('customerForm.day')}
          keyboardType="number-pad"
          containerStyle={styles.part}
        />
      </Row>
      <FieldMessage error={errorKey && t(errorKey)} hint={summary} />
    </Column>
  );
}

const styles = StyleSheet.create({ year: { flex: 2 }, part: { flex: 1 } });
