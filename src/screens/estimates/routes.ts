import type { StackScreen } from '@/navigation/types';
import { EstimateDetailScreen } from './detail/EstimateDetailScreen';
import { EstimateEditScreen } from './edit/EstimateEditScreen';
import { EstimatesScreen } from './list/EstimatesScreen';

export const estimateScreens: StackScreen[] = [
  { name: 'Estimates', component: EstimatesScreen, permission: 'estimate:manage' },
  { name: 'EstimateDetail', component: EstimateDetailScreen, permission: 'estimate:manage' },
  { name: 'EstimateEdit', component: EstimateEditScreen, permission: 'estimate:manage' },
];
