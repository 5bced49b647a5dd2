import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, sizes } from '../../config/theme';
import { Column, Row } from '../layout/Stack';
import { Text } from '../ui/Text';
import { FieldMessage } from './Field';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Column gap="none" isFlexible>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <FieldMessage hint={hint} />
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.surface}
        trackColor={{ false: colors.inputBorder, true: colors.link }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
