import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  /** The current value or an explanation, below the label. */
  detail?: string;
  detailLanguage?: Language;
  isLoading?: boolean;
  /** Omit for a read-only row. */
  onPress?: () => unknown;
}

export function SettingsRow({ label, detail, isLoading, onPress, ...props }: SettingsRowProps): ReactElement {
  const content = (
    <>
      <IconTile name={props.icon} tone={props.tone} size={40} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {detail && (
          <Text variant="small" color="muted" language={props.detailLanguage}>
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={detail}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isLoading ? <ActivityIndicator color={colors.title} /> : <Icon name="chevron-forward" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
