import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDateTime } from '../../../utils/formatDate';
import type { DateRange } from '../../../utils/japanTime';
import { useSyncCoverage } from '../hooks/useSyncCoverage';

/** Names the devices whose purchases in `range` may be missing from an export. */
export function SyncCoverageWarning({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isThisDeviceBehind, unsyncedDevices } = useSyncCoverage(range);
  const lines: string[] = unsyncedDevices.map(({ name, lastSyncAt }) =>
    lastSyncAt
      ? t('sync.incomplete.lastSynced', { name, time: formatDateTime(lastSyncAt, language) })
      : t('sync.incomplete.neverSynced', { name }),
  );
  if (isThisDeviceBehind) lines.unshift(t('sync.incomplete.thisDevice'));
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t('sync.incomplete.title')} message={lines.join('\n')} />;
}
