import type { StackScreen } from '@/navigation/types';
import { ProductDetailScreen } from './detail/ProductDetailScreen';
import { ProductEditScreen } from './edit/ProductEditScreen';
import { StockHistoryScreen } from './history/StockHistoryScreen';
import { ReorderScreen } from './reorder/ReorderScreen';

export const inventoryScreens: StackScreen[] = [
  { name: 'ProductDetail', component: ProductDetailScreen, permission: 'product:read' },
  { name: 'ProductEdit', component: ProductEditScreen, permission: 'product:manage' },
  { name: 'StockHistory', component: StockHistoryScreen, permission: 'product:read' },
  { name: 'Reorder', component: ReorderScreen, permission: 'product:manage' },
];
