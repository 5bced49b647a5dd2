import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function CustomerEditScreen(): ReactElement {
  return <Screen title="CustomerEdit">{null}</Screen>;
}
