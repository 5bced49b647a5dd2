import type { ReactElement } from 'react';
import { TabScreen, type TabScreenProps } from '../../../components/layout/TabScreen';
import { SyncBanner } from './SyncBanner';
import { SyncPill } from './SyncPill';

/** A `TabScreen` that shows the sync status. Beside other `actions`, the pill has room only for its icon. */
export function SyncTabScreen({ actions, ...props }: Omit<TabScreenProps, 'banner'>): ReactElement {
  return (
    <TabScreen
      {...props}
      banner={<SyncBanner />}
      actions={
        <>
          <SyncPill isIconOnly={Boolean(actions)} />
          {actions}
        </>
      }
    />
  );
}
