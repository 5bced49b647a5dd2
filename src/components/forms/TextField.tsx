import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { Input, type InputProps } from '../ui/Input';
import { controlStyles, Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Highlights the input when its error is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, warning, hint, containerStyle, isInvalid = Boolean(error), ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} warning={warning} hint={hint} containerStyle={containerStyle}>
      <Input
        aria-label={label}
        aria-invalid={isInvalid}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          controlStyles.box,
          inputProps.multiline && styles.multiline,
          isFocused && controlStyles.focused,
          isInvalid && controlStyles.invalid,
          inputProps.style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
