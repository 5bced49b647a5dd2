import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function LedgerEntryScreen(): ReactElement {
  return <Screen title="LedgerEntry">{null}</Screen>;
}
