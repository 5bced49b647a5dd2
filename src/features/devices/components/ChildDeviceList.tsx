import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { spacing } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useRuntime } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import { formatDateTime } from '../../../utils/formatDate';
import { useSyncEngine } from '../../sync/hooks/useSyncEngine';
import { refreshDevices } from '../../sync/repository/deviceRepository';
import { useNow } from '../hooks/useNow';
import type { ChildDevice, ChildRegistry } from '../repository/childDeviceRepository';
import { hasSyncedRecently } from '../rules/syncRecency';

function ChildDeviceRow({ device, isRecent }: { device: ChildDevice; isRecent: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { database } = useRuntime();
  const syncEngine = useSyncEngine();
  const confirm = useConfirm();
  const showToast = useToast();
  const { id, name, lastSyncAt } = device;

  const removeDevice = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('devices.remove.title', { name }),
      message: t(isRecent ? 'devices.remove.message' : 'devices.remove.staleMessage'),
      confirmLabel: t('devices.remove.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await syncEngine.request(async (api) => {
      await api.removeDevice(id);
      await refreshDevices(database, api);
    });
    showToast({ tone: 'success', message: t('devices.remove.done', { name }) });
  });

  const staleDetail = lastSyncAt
    ? t('devices.lastSynced', { time: formatDateTime(lastSyncAt, language) })
    : t('devices.neverSynced');
  return (
    <Row gap="none">
      <View style={styles.summary}>
        <SettingsRow
          icon={isRecent ? 'phone-portrait-outline' : 'cloud-offline-outline'}
          tone={isRecent ? 'success' : 'warning'}
          label={name}
          detail={isRecent ? t('devices.syncedJustNow') : staleDetail}
        />
      </View>
      <Button
        label={t('devices.remove.action')}
        accessibilityLabel={t('devices.remove.label', { name })}
        variant="dangerLink"
        isCompact
        isLoading={removeDevice.isRunning}
        onPress={removeDevice.run}
        style={styles.remove}
      />
    </Row>
  );
}

export function ChildDeviceList({ childDevices, clockOffsetMs }: ChildRegistry): ReactElement {
  const { t } = useTranslation();
  const serverNowMs = useNow() + clockOffsetMs;
  const activeDevices = childDevices.filter((device) => device.active);
  return (
    <SettingsGroup title={t('devices.children')}>
      {activeDevices.length === 0 && (
        <SettingsRow
          icon="phone-portrait-outline"
          tone="neutral"
          label={t('devices.noChildren')}
          detail={t('devices.noChildrenHint')}
        />
      )}
      {activeDevices.map((device) => (
        <ChildDeviceRow
          key={device.id}
          device={device}
          isRecent={hasSyncedRecently(device.lastSyncAt, serverNowMs)}
        />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 }, remove: { marginRight: -spacing.md } });
