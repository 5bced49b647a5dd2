import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function LedgerPrintScreen(): ReactElement {
  return <Screen title="LedgerPrint">{null}</Screen>;
}
