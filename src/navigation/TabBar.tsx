import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { colors, readableWidth, sizes, spacing } from '../config/theme';

const TABS = [
  { route: 'Appraisals', labelKey: 'common.tabs.appraisals', icon: 'pricetags' },
  { route: 'Transactions', labelKey: 'common.tabs.transactions', icon: 'receipt' },
  { route: 'Ledger', labelKey: 'common.tabs.ledger', icon: 'book' },
  { route: 'Customers', labelKey: 'common.tabs.customers', icon: 'people' },
  { route: 'Settings', labelKey: 'common.tabs.settings', icon: 'settings' },
] as const;

/** Each tab is as wide as its label needs, so that no label is cut on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, labelKey, icon }) => {
          const isActive = state.routeNames[state.index] === route;
          const color = isActive ? 'link' : 'secondary';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="tabLabel" color={color} allowFontScaling={false}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...readableWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
