import type { StackScreen } from '@/navigation/types';
import { SopEditScreen } from './editor/SopEditScreen';
import { SopDetailScreen } from './SopDetailScreen';
import { SopsScreen } from './SopsScreen';

export const sopScreens: StackScreen[] = [
  { name: 'Sops', component: SopsScreen, permission: 'sop:read' },
  { name: 'SopDetail', component: SopDetailScreen, permission: 'sop:read' },
  { name: 'SopEdit', component: SopEditScreen, permission: 'sop:manage' },
];
