import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function SyncStatusScreen(): ReactElement {
  return <Screen title="SyncStatus">{null}</Screen>;
}
