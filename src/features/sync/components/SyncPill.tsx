import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PanelButton } from '../../../components/layout/HeaderPanel';
import { useStatusPresentation } from '../hooks/useStatusPresentation';
import { useSyncState } from '../hooks/useSyncEngine';

/** Renders nothing without a server, or during a failure, which `SyncBanner` reports. */
export function SyncPill({ isIconOnly }: { isIconOnly: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { status, isFailure, icon, title } = useStatusPresentation();
  const percent = useSyncState(({ progress }) =>
    progress?.totalCount ? Math.floor((progress.doneCount / progress.totalCount) * 100) : null,
  );
  if (status === 'unpaired' || isFailure) return null;
  return (
    <PanelButton
      icon={icon}
      iconColor="primary"
      isIconOnly={isIconOnly}
      label={percent === null ? title : `${title} ${percent}%`}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
