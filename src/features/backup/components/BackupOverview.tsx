import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useCreateBackup } from '../hooks/useCreateBackup';
import { useLastBackupLabel } from '../hooks/useLastBackupLabel';
import { HeadingCard } from './HeadingCard';
import { ProgressCard } from './ProgressCard';
import { RecoveryKeyGroup } from './RecoveryKeyGroup';

export function BackupOverview({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  const { run, isRunning, errorMessage, fraction, result } = useCreateBackup(recoveryKey);
  return (
    <Screen
      title={t('backup.title')}
      footer={<Button label={t('backup.start')} icon="share-outline" isLoading={isRunning} onPress={run} />}
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {result?.isSaved === false && <Banner tone="warning" message={t('backup.unsaved')} />}
      {result?.isSaved && result.missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="images-outline"
          message={t('backup.missingPhotos', { count: result.missingPhotoCount })}
        />
      )}
      {fraction === null ? (
        <>
          <HeadingCard
            icon={result?.isSaved ? 'checkmark-circle-outline' : 'archive-outline'}
            title={t(result?.isSaved ? 'backup.saved' : 'backup.heading')}
            message={t('backup.contents')}
          >
            <Divider />
            <Text variant="label" color="title" align="center">
              {lastBackupLabel}
            </Text>
          </HeadingCard>
          <RecoveryKeyGroup recoveryKey={recoveryKey} />
          <Banner tone="info" message={t('backup.storageHint')} />
        </>
      ) : (
        <ProgressCard title={t('backup.progress')} fraction={fraction} />
      )}
    </Screen>
  );
}
