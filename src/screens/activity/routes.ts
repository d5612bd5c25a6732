import type { StackScreen } from '@/navigation/types';
import { ActivityScreen } from './ActivityScreen';

export const activityScreens: StackScreen[] = [
  { name: 'Activity', component: ActivityScreen, permission: 'shop:read' },
];
