import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../providers/RuntimeContext';
import { HeaderImage } from '../components/HeaderImage';
import { useFeedItem } from '../hooks/useFeed';
import { markItemsRead } from '../repository/feedRepository';
import { renderArticle } from '../rules/articleHtml';

const IMAGE_ASPECT_RATIO = 3;

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { feedItemId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { HtmlViewer } = useServices().views;
  const query = useFeedItem(feedItemId);
  const markRead = useDatabaseWrite(markItemsRead);

  useEffect(() => {
    // A failed write leaves the item unread, and must not interrupt reading.
    markRead([feedItemId]).catch(() => undefined);
  }, [feedItemId, markRead]);

  const item = query.data;
  if (item === undefined) return <PendingScreen title="" query={query} />;
  if (item === null) {
    return (
      <Screen title={t('feed.groupTitle')}>
        <EmptyState
          icon="newspaper-outline"
          tone="neutral"
          title={t('feed.notFound.title')}
          message={t('feed.notFound.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t(`feed.title.${item.kind}`)} layout="fill">
      {item.imageUrl && <HeaderImage imageUrl={item.imageUrl} aspectRatio={IMAGE_ASPECT_RATIO} />}
      <HtmlViewer html={renderArticle(item, language)} accessibilityLabel={item.title} />
    </Screen>
  );
}
