import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Column } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDateTime } from '../../../utils/formatDate';
import { formatAddress } from '../../devices/rules/formatPairing';
import { useStatusPresentation } from '../hooks/useStatusPresentation';
import { useSyncState } from '../hooks/useSyncEngine';
import type { SyncOverview } from '../hooks/useSyncOverview';
import { EraseDeviceButton } from './EraseDeviceButton';

export function SyncStatusCard({ overview }: { overview: SyncOverview }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { status, isFailure, icon, tone, title, hint, action } = useStatusPresentation();
  const { address, lastSyncedAt, progress } = useSyncState((state) => state);
  const { pendingCount, refusalCount } = overview;
  return (
    <Card>
      <Column align="center" aria-live="polite">
        <IconTile name={icon} tone={tone} size={64} />
        <Text role="heading" variant="header" color="title" align="center">
          {title}
        </Text>
        <Text variant="small" color="secondary" align="center">
          {isFailure ? `${t('sync.savedLocally')}\n${hint}` : hint}
        </Text>
      </Column>
      {progress && (
        <Column gap="xs">
          <ProgressBar label={title} fraction={progress.doneCount / (progress.totalCount || 1)} />
          <Text variant="caption" color="muted" align="center">
            {t('sync.progress', progress)}
          </Text>
        </Column>
      )}
      {address && (
        <>
          <Divider />
          <LabeledValue
            label={t('sync.lastSync')}
            value={lastSyncedAt ? formatDateTime(lastSyncedAt, language) : t('sync.never')}
          />
          <LabeledValue
            label={t('sync.waiting')}
            value={pendingCount ? t('sync.changeCount', { count: pendingCount }) : t('sync.nothingWaiting')}
          />
          <LabeledValue label={t('sync.server')} value={formatAddress(address)} />
          <Button
            label={action.label}
            variant={isFailure ? 'primary' : 'secondary'}
            isLoading={action.isRunning}
            onPress={action.onPress}
          />
        </>
      )}
      {status === 'notRegistered' ? (
        <EraseDeviceButton unsentCount={pendingCount + refusalCount} />
      ) : (
        <Button
          isCompact
          variant="link"
          label={t('sync.connectionSettings')}
          onPress={() => navigation.navigate('Devices')}
        />
      )}
    </Card>
  );
}
