import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { FEED_KINDS } from '../../../constants/enums';
import { FeedRow } from '../../feed/components/FeedRow';

export function FeedGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('feed.groupTitle')}>
      {FEED_KINDS.map((kind) => (
        <FeedRow key={kind} kind={kind} />
      ))}
    </SettingsGroup>
  );
}
