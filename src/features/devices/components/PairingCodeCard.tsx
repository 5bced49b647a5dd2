import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../config/theme';
import { describeError } from '../../../utils/describeError';
import { useSyncState } from '../../sync/hooks/useSyncEngine';
import { useNow } from '../hooks/useNow';
import { usePairingCode } from '../hooks/usePairingCode';
import type { ChildDevice } from '../repository/childDeviceRepository';
import { formatAddress, formatCountdown, formatPairingCode } from '../rules/formatPairing';
import { buildPairingLink } from '../rules/pairingLink';

const QR_CODE_SIZE = 168;

interface PairingCodeCardProps {
  address: string;
  childDevices: ChildDevice[];
}

interface CodeNoticeProps {
  tile: ReactNode;
  title: string;
  message?: string;
  onRenew: () => void;
}

function CodeNotice({ tile, title, message, onRenew }: CodeNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {tile}
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="small" color="muted" align="center">
          {message}
        </Text>
      )}
      <Button label={t('devices.code.renew')} icon="refresh" isCompact onPress={onRenew} />
    </>
  );
}

function PairingCode({ address, childDevices }: PairingCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: issuedCode, error, mutate } = usePairingCode();
  const isSynced = useSyncState((state) => state.status === 'synced');
  const nowMs = useNow();
  const renewCode = (): void => mutate();

  if (error) {
    // Any other status has its own banner on the screen.
    const message = isSynced ? describeError(error, t) : undefined;
    const tile = <IconTile name="cloud-offline-outline" tone="warning" size={56} />;
    return (
      <CodeNotice tile={tile} title={t('devices.code.unavailable')} message={message} onRenew={renewCode} />
    );
  }
  if (!issuedCode)
    return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.title} />;

  const { code, issuedAt, lifetimeMs, receivedAtMs } = issuedCode;
  const joinedDevice = childDevices.find((device) => device.pairedAt > issuedAt);
  if (joinedDevice) {
    const tile = <IconTile name="checkmark-circle-outline" size={56} />;
    return (
      <CodeNotice
        tile={tile}
        title={t('devices.code.used', { name: joinedDevice.name })}
        onRenew={renewCode}
      />
    );
  }
  const remainingMs = lifetimeMs - Math.max(nowMs - receivedAtMs, 0);
  if (remainingMs <= 0) {
    const tile = <IconTile name="time-outline" tone="warning" size={56} />;
    return <CodeNotice tile={tile} title={t('devices.code.expired')} onRenew={renewCode} />;
  }
  return (
    <>
      <Text variant="small" color="muted" align="center">
        {t('devices.code.hint')}
      </Text>
      <View accessible role="img" aria-label={t('devices.code.qrLabel')} style={styles.qrCode}>
        <QRCode
          value={buildPairingLink({ address, code })}
          size={QR_CODE_SIZE}
          color={colors.title}
          backgroundColor={colors.surface}
        />
      </View>
      <Text testID="pairing-code" variant="largeAmount" color="title" selectable style={styles.code}>
        {formatPairingCode(code)}
      </Text>

      <View>
        <Badge
          tone="success"
          icon="time-outline"
          label={t('devices.code.expiresIn', { time: formatCountdown(remainingMs) })}
        />
      </View>
      <Button label={t('devices.code.renew')} variant="link" isCompact onPress={renewCode} />
    </>
  );
}

export function PairingCodeCard(props: PairingCodeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong" align="center">
        {t('devices.code.title')}
      </Text>
      <Column align="center" justify="center" style={styles.content}>
        <PairingCode {...props} />
      </Column>
      <Divider />
      <Row gap="md">
        <Text variant="small" color="muted">
          {t('devices.address')}
        </Text>
        <Text variant="bodyStrong" align="right" selectable style={styles.address}>
          {formatAddress(props.address)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 140 },
  qrCode: { padding: spacing.sm },
  code: { letterSpacing: 4 },
  address: { flex: 1 },
});
