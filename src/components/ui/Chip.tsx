import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Leave undefined for a chip that is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  language?: Language;
  /** Shrinks the padding to a minimum, and takes a share of the row's free width instead. */
  isStretched?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, language, isStretched }: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} language={language} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
