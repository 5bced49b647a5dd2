import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function CustomersScreen(): ReactElement {
  return <Screen title="CustomersScreen">{null}</Screen>;
}
