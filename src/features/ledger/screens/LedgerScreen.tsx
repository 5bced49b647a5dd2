import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function LedgerScreen(): ReactElement {
  return <Screen title="LedgerScreen">{null}</Screen>;
}
