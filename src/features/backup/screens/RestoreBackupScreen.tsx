import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function RestoreBackupScreen(): ReactElement {
  return <Screen title="RestoreBackup">{null}</Screen>;
}
