import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { Text } from './Text';

interface LabeledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  language?: Language;
}

export function LabeledValue({ label, value, color, language }: LabeledValueProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="small" color={color} language={language} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: '32%' },
  value: { flex: 1 },
});
