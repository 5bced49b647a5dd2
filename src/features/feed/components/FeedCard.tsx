import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { colors, radius, spacing } from '../../../config/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import { getExcerpt } from '../rules/articleBody';
import type { FeedItem } from '../rules/feedItem';
import { HeaderImage } from './HeaderImage';

const IMAGE_ASPECT_RATIO = 2.5;
export const FEED_ICONS = { update: 'megaphone-outline', related: 'newspaper-outline' } as const;

export function FeedCard({ item, onPress }: { item: FeedItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card onPress={onPress} style={styles.card}>
      {item.imageUrl && <HeaderImage imageUrl={item.imageUrl} aspectRatio={IMAGE_ASPECT_RATIO} />}
      <Row gap="md" align="flex-start" style={styles.content}>
        {!item.imageUrl && <IconTile name={FEED_ICONS[item.kind]} tone={item.read ? 'neutral' : 'success'} />}
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" color={item.read ? 'secondary' : 'title'}>
            {item.title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {getExcerpt(item.body)}
          </Text>
          <Text variant="caption" color="muted">
            {formatDate(toJapanDate(item.publishedAt), language)}
          </Text>
        </Column>
        <View style={styles.dotSlot}>
          {!item.read && <View role="img" aria-label={t('feed.unread')} style={styles.dot} />}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { padding: spacing.lg },
  dotSlot: { width: 10, marginTop: 6 },
  dot: { aspectRatio: 1, borderRadius: radius.full, backgroundColor: colors.link },
});
