import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '../../config/theme';
import { Touchable } from './Touchable';

export interface SecondaryAction {
  label: string;
  onActivate: () => unknown;
}

interface CardProps {
  children: ReactNode;
  onPress?: () => unknown;
  /** Runs on a long press, and as an accessibility action. Requires `onPress`. */
  secondaryAction?: SecondaryAction;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, secondaryAction, style }: CardProps): ReactElement {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      onPress={onPress}
      onLongPress={secondaryAction && (() => void secondaryAction.onActivate())}
      accessibilityActions={secondaryAction && [{ name: 'secondary', label: secondaryAction.label }]}
      onAccessibilityAction={secondaryAction && (() => void secondaryAction.onActivate())}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
