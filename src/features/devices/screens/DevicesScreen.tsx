import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function DevicesScreen(): ReactElement {
  return <Screen title="Devices">{null}</Screen>;
}
