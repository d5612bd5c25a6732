import type { StackScreen } from '@/navigation/types';
import { DueVehiclesScreen } from './due/DueVehiclesScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportScreens: StackScreen[] = [
  { name: 'Reports', component: ReportsScreen, permission: 'billing:manage' },
  { name: 'DueVehicles', component: DueVehiclesScreen, permission: 'client:manage' },
];
