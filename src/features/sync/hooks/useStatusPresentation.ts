import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import type { Tone } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { describeError } from '../../../utils/describeError';
import type { SyncStatus } from '../engine/types';
import { useSyncEngine, useSyncState } from './useSyncEngine';

const APPEARANCES: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  unpaired: { icon: 'phone-portrait-outline', tone: 'neutral' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  notRegistered: { icon: 'ban-outline', tone: 'error' },
  wrongServer: { icon: 'cloud-offline-outline', tone: 'warning' },
  appOutdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  serverOutdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

interface SyncStatusDetails {
  status: SyncStatus;
  isFailure: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  /** The cause of a failure, or what to do about it. */
  hint: string;
  action: { label: string; isRunning: boolean; onPress: () => unknown };
}

export function useStatusPresentation(): SyncStatusDetails {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const status = useSyncState((state) => state.status);
  const failureCause = useSyncState((state) =>
    state.status === 'failed' ? describeError(state.error, t) : '',
  );
  const role = useIsParent() ? 'parent' : 'child';
  const sync = useAction(() => engine.syncNow());
  const { icon, tone } = APPEARANCES[status];
  const isFailure = tone === 'warning' || tone === 'error';
  return {
    status,
    isFailure,
    icon,
    tone,
    title: t(`sync.status.${status}`),
    hint: status === 'failed' ? failureCause : t(`sync.hint.${status}`),
    action:
      status === 'notRegistered'
        ? {
            label: t('sync.pairAgain'),
            isRunning: false,
            onPress: () => navigation.navigate('Join', { role }),
          }
        : {
            label: t(isFailure ? 'common.retry' : 'sync.syncNow'),
            isRunning: sync.isRunning,
            onPress: sync.run,
          },
  };
}
