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
  /** Interface-language text that follows `value`, and moves to the next line whole when it does not fit. */
  detail?: string;
}

export function LabeledValue({ label, value, color, language, detail }: LabeledValueProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>
        {value !== '' && (
          <Text variant="small" color={color} language={language} style={styles.value}>
            {value}
          </Text>
        )}
        {detail ? (
          <Text variant="small" color="secondary" style={styles.value}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: '32%' },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  value: { flexShrink: 1 },
});
