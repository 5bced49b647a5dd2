import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function TransactionDetailScreen(): ReactElement {
  return <Screen title="TransactionDetailScreen">{null}</Screen>;
}
