import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function JoinScreen(): ReactElement {
  return <Screen title="Join">{null}</Screen>;
}
