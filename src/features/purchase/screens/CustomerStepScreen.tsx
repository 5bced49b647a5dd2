import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function CustomerStepScreen(): ReactElement {
  return <Screen title="CustomerStepScreen">{null}</Screen>;
}
