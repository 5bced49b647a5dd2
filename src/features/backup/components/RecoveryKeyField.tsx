import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { RecoveryKeyForm } from '../hooks/useRecoveryKeyForm';

interface RecoveryKeyFieldProps {
  form: RecoveryKeyForm;
  onSubmit: () => unknown;
}

export function RecoveryKeyField({ form, onSubmit }: RecoveryKeyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <FormTextField
        name="recoveryKey"
        label={t('backup.key.label')}
        hint={t('backup.key.inputHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={() => void onSubmit()}
      />
    </FormProvider>
  );
}
