import type { StackScreen } from '@/navigation/types';
import { TeamScreen } from './TeamScreen';

export const teamScreens: StackScreen[] = [
  { name: 'Team', component: TeamScreen, permission: 'shop:read' },
];
