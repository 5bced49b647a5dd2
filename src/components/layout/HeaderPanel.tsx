import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, readableWidth, sizes, spacing, type ColorName } from '../../config/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Column, Row } from './Stack';

export interface HeaderPanelProps {
  title: string;
  /** Small text above the title. */
  overline?: string;
  leading?: ReactNode;
  /** `PanelButton`s. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The teal panel with rounded lower corners. */
export function HeaderPanel({ title, overline, leading, actions, children }: HeaderPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: insets.top + spacing.lg }]}>
      <FocusedStatusBar style="light" />
      <View style={styles.content}>
        <Row justify="space-between" isWrapping gap="xs">
          <Row gap="md" style={styles.heading}>
            {leading}
            <Column gap="none" style={styles.heading}>
              {overline && (
                <Text variant="caption" color="onPanelMuted" numberOfLines={1}>
                  {overline}
                </Text>
              )}
              <Text role="heading" variant="tabTitle" color="onPanel">
                {title}
              </Text>
            </Column>
          </Row>
          <Row>{actions}</Row>
        </Row>
        {children}
      </View>
    </View>
  );
}

export function PanelCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.card}>{children}</View>;
}

interface PanelButtonProps {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
  onPress: () => unknown;
}

export function PanelButton({
  label,
  icon,
  iconColor = 'onPanel',
  isIconOnly,
  onPress,
}: PanelButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.buttonTarget}>
      <View style={styles.button}>
        <Icon name={icon} size={15} color={iconColor} />
        {!isIconOnly && (
          <Text variant="captionStrong" color="onPanel">
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  content: { ...readableWidth, gap: spacing.md, paddingHorizontal: spacing.lg },
  heading: { flexShrink: 1 },
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panelSurface,
  },
  buttonTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.panelSurface,
  },
});
