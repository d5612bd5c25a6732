import type { StackScreen } from '@/navigation/types';
import { ClientEditScreen } from './ClientEditScreen';
import { ClientDetailScreen } from './detail/ClientDetailScreen';
import { ClientHistoryScreen } from './history/ClientHistoryScreen';
import { VehicleDetailScreen } from './history/VehicleDetailScreen';
import { VehicleEditScreen } from './VehicleEditScreen';

export const clientScreens: StackScreen[] = [
  { name: 'ClientDetail', component: ClientDetailScreen, permission: 'client:manage' },
  { name: 'ClientEdit', component: ClientEditScreen, permission: 'client:manage' },
  { name: 'ClientHistory', component: ClientHistoryScreen, permission: 'client:manage' },
  { name: 'VehicleDetail', component: VehicleDetailScreen, permission: 'client:manage' },
  { name: 'VehicleEdit', component: VehicleEditScreen, permission: 'client:manage' },
];
