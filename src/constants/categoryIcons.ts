import type { IconName } from '../components/ui/Icon';
import type { Category } from './enums';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  art: 'color-palette-outline',
  clothing: 'shirt-outline',
  watches_jewelry: 'watch-outline',
  automobiles: 'car-outline',
  motorcycles: 'speedometer-outline',
  bicycles: 'bicycle-outline',
  cameras: 'camera-outline',
  office_equipment: 'laptop-outline',
  machinery_tools: 'construct-outline',
  household_goods: 'cube-outline',
  leather_rubber: 'bag-handle-outline',
  books: 'book-outline',
  vouchers: 'ticket-outline',
};
