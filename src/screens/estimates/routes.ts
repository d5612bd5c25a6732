import type { StackScreen } from '@/navigation/types';
import { EstimatesScreen } from './list/EstimatesScreen';

export const estimateScreens: StackScreen[] = [
  { name: 'Estimates', component: EstimatesScreen, permission: 'estimate:manage' },
];
