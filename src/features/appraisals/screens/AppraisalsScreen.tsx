import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function AppraisalsScreen(): ReactElement {
  return <Screen title="AppraisalsScreen">{null}</Screen>;
}
