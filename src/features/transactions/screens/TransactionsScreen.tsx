import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function TransactionsScreen(): ReactElement {
  return <Screen title="TransactionsScreen">{null}</Screen>;
}
