import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MessageKey } from '../../i18n/resources';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The field that the return key moves to. */
  nextName?: string;
  /** Another field that is validated whenever this one is. */
  dependentName?: string;
}

/** A `TextField` bound to the enclosing `FormProvider`. */
export function FormTextField({ name, nextName, dependentName, ...props }: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { deps: dependentName },
  });
  const { ref, value, onChange, onBlur } = field;
  const errorKey = fieldState.error?.message as MessageKey | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorKey && t(errorKey)}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...props}
    />
  );
}
