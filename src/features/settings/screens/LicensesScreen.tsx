import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function LicensesScreen(): ReactElement {
  return <Screen title="Licenses">{null}</Screen>;
}
