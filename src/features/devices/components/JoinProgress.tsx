import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { describeError } from '../../../utils/describeError';
import { useSyncEngine, useSyncState } from '../../sync/hooks/useSyncEngine';
import { AddressRow } from './AddressRow';
import { LocalNetworkNotice } from './LocalNetworkNotice';

interface JoinProgressProps {
  title: string;
  onPairAgain: () => void;
}

function RecordProgress(): ReactElement {
  const { t } = useTranslation();
  const progress = useSyncState((state) => state.progress);
  if (!progress?.totalCount)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.title} />;
  const label = t('join.progress.count', progress);
  return (
    <Card style={styles.progress}>
      <ProgressBar label={label} fraction={progress.doneCount / progress.totalCount} />
      <Text variant="label" color="secondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function JoinProgress({ title, onPairAgain }: JoinProgressProps): ReactElement {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const { status, address, error } = useSyncState((state) => state);
  const retrySync = useAction(() => syncEngine.syncNow());

  if (status === 'syncing' || status === 'synced') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="cloud-download-outline"
          title={t('join.progress.title')}
          message={t('join.progress.hint')}
        >
          <RecordProgress />
        </EmptyState>
      </Screen>
    );
  }
  const footer =
    status === 'notRegistered' ? (
      <Button label={t('join.pairAgain')} onPress={onPairAgain} />
    ) : (
      <Button
        label={t('common.retry')}
        icon="refresh"
        isLoading={retrySync.isRunning}
        onPress={retrySync.run}
      />
    );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('join.progress.paused')}
        message={t('join.progress.pausedHint')}
      />
      {Boolean(error) && <Banner tone="warning" message={describeError(error, t)} />}
      {status === 'unreachable' && <LocalNetworkNotice />}
      {address && status !== 'notRegistered' && (
        <SettingsGroup>
          <AddressRow address={address} />
        </SettingsGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });
