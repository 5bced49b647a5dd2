import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'title', background: 'surface', border: 'border' },
  danger: { foreground: 'error', background: 'errorContainer', border: 'errorContainer' },
  link: { foreground: 'link', background: 'transparent', border: 'transparent' },
  dangerLink: { foreground: 'error', background: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A screen has one `primary` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  ...props
}: ButtonProps): ReactElement {
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled}
      onPress={props.onPress}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'label' : 'button'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  label: { flexShrink: 1 },
});
