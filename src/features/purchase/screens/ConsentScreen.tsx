import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function ConsentScreen(): ReactElement {
  return <Screen title="ConsentScreen">{null}</Screen>;
}
