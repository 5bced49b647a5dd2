import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes } from '../../config/theme';
import { Column, Row } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Points out an unusual value without refusing it. */
  warning?: string | null;
  hint?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Shows the first of `error`, `warning` and `hint` that is set. */
export function FieldMessage({
  error,
  warning,
  hint,
}: Pick<FieldProps, 'error' | 'warning' | 'hint'>): ReactElement | null {
  const problem = error ?? warning;
  if (!problem) {
    return hint ? (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    ) : null;
  }
  const color = error ? 'error' : 'warning';
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={error ? 'alert-circle' : 'warning'} size={17} color={color} />
      <Text role="alert" variant="label" color={color} style={styles.message}>
        {problem}
      </Text>
    </Row>
  );
}

/** A label above a control, and a message below it. */
export function Field({
  label,
  containerStyle,
  children,
  ...messages
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={containerStyle}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.title, boxShadow: `0 0 0 1px ${colors.title}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
});

const styles = StyleSheet.create({ message: { flex: 1 } });
