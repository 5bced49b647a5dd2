import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import type { FeedKind } from '../../../constants/enums';
import { useFeedItems } from '../hooks/useFeed';
import { useFeedRefresh } from '../hooks/useFeedRefresh';
import { countUnread } from '../rules/feedItem';
import { FEED_ICONS } from './FeedCard';

/** The settings row that opens a feed and shows its unread count. */
export function FeedRow({ kind }: { kind: FeedKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useFeedItems(kind).data;
  useFeedRefresh(kind);
  const count = countUnread(items ?? []);
  return (
    <SettingsRow
      icon={FEED_ICONS[kind]}
      tone={count > 0 ? 'success' : 'neutral'}
      label={t(`feed.title.${kind}`)}
      detail={items && (count > 0 ? t('feed.unreadCount', { count }) : t('feed.allRead'))}
      onPress={() => navigation.navigate('Feed', { kind })}
    />
  );
}
