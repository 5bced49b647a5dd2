import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function CustomerDetailScreen(): ReactElement {
  return <Screen title="CustomerDetail">{null}</Screen>;
}
