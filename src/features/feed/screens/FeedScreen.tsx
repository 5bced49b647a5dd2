import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/types';
import { FeedCard } from '../components/FeedCard';
import { useFeedItems, useMarkRead } from '../hooks/useFeed';
import { useFeedRefresh } from '../hooks/useFeedRefresh';
import { countUnread } from '../rules/feedItem';

export function FeedScreen({ route, navigation }: ScreenProps<'Feed'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useFeedItems(kind);
  const { refresh, hasFailed } = useFeedRefresh(kind);
  const manualRefresh = useAction(refresh);
  const markRead = useMarkRead();
  const title = t(`feed.title.${kind}`);
  const items = query.data;
  if (!items) return <PendingScreen title={title} query={query} />;

  const count = countUnread(items);
  return (
    <Screen title={title} layout="fill">
      <Column gap="xs" style={styles.toolbar}>
        {hasFailed && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('feed.offline')}
            action={{ label: t('common.retry'), onPress: manualRefresh.run }}
          />
        )}
        <Row justify="space-between" gap="none" isWrapping>
          <Text variant="label" color="secondary">
            {count > 0 ? t('feed.unreadCount', { count }) : t('feed.allRead')}
          </Text>
          <Button
            label={t('feed.markAllRead')}
            variant="link"
            icon="checkmark-done"
            isCompact
            isDisabled={count === 0}
            onPress={() => markRead.run(items.map((item) => item.id))}
            style={styles.markAllButton}
          />
        </Row>
      </Column>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <FeedCard item={item} onPress={() => navigation.navigate('Article', { feedItemId: item.id })} />
          </View>
        )}
        refreshControl={
          <RefreshControl
            refreshing={manualRefresh.isRunning}
            onRefresh={manualRefresh.run}
            tintColor={colors.title}
            colors={[colors.title]}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xs }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  markAllButton: { paddingHorizontal: 0 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
