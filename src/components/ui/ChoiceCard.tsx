import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../config/theme';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceCard({
  icon,
  title,
  description,
  isSelected,
  onSelect,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconTile name={icon} tone={isSelected ? 'success' : 'neutral'} />
      <Column gap="none" isFlexible>
        <Text variant="button" color="title">
          {title}
        </Text>
        {description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'inputBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.title },
});
