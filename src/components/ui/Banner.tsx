import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones, type Tone } from '../../config/theme';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

export interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** Makes the text a button, separate from `action`. */
  onPress?: () => unknown;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  onPress,
}: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const content = (
    <>
      {title && (
        <Text variant="label" color={foreground}>
          {title}
        </Text>
      )}
      {message && (
        <Text variant={title ? 'caption' : 'small'} color={foreground}>
          {message}
        </Text>
      )}
    </>
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      {onPress ? (
        <Touchable onPress={onPress} style={styles.textButton}>
          {content}
        </Touchable>
      ) : (
        <Column gap="none" isFlexible>
          {content}
        </Column>
      )}
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  textButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    justifyContent: 'center',
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
