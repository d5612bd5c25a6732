import type { StackScreen } from '@/navigation/types';
import { SyncScreen } from './SyncScreen';

export const syncScreens: StackScreen[] = [
  { name: 'Sync', component: SyncScreen, permission: 'shop:read' },
];
