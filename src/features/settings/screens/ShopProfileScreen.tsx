import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function ShopProfileScreen(): ReactElement {
  return <Screen title="ShopProfile">{null}</Screen>;
}
