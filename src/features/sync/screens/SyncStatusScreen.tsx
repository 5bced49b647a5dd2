import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { PagedList } from '../../../components/ui/PagedList';
import { Text } from '../../../components/ui/Text';
import { PurchaseCard } from '../../transactions/components/PurchaseCard';
import { SyncProblemCard } from '../components/SyncProblemCard';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useSyncState } from '../hooks/useSyncEngine';
import { useSyncOverview } from '../hooks/useSyncOverview';
import { useSyncProblems } from '../hooks/useSyncProblems';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const overview = useSyncOverview();
  const problems = useSyncProblems();
  const isClockWrong = useSyncState((state) => state.isClockWrong);
  if (!overview.data || overview.error) return <PendingScreen title={t('sync.title')} query={overview} />;

  return (
    <Screen title={t('sync.title')} layout="fill">
      <PagedList
        query={problems}
        header={
          <Column gap="md">
            {overview.data.duplicateGroups.map((purchases) => (
              <Column key={purchases[0]?.id}>
                <Banner tone="error" title={t('sync.duplicates.title')} message={t('sync.duplicates.hint')} />
                {purchases.map((purchase) => (
                  <PurchaseCard key={purchase.id} purchase={purchase} />
                ))}
              </Column>
            ))}
            <SyncStatusCard overview={overview.data} />
            {isClockWrong && (
              <Banner
                tone="warning"
                icon="time-outline"
                title={t('sync.clock.title')}
                message={t('sync.clock.hint')}
              />
            )}
            <SectionTitle title={t('sync.problems.title')} />
          </Column>
        }
        renderRow={(problem) => <SyncProblemCard key={problem.id} problem={problem} />}
        emptyState={
          <Text variant="small" color="muted">
            {t('sync.problems.none')}
          </Text>
        }
      />
    </Screen>
  );
}
