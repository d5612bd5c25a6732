import type { StackScreen } from '@/navigation/types';
import { ServiceEditScreen } from './editor/ServiceEditScreen';
import { ServicesScreen } from './ServicesScreen';

export const serviceScreens: StackScreen[] = [
  { name: 'Services', component: ServicesScreen, permission: 'service:manage' },
  { name: 'ServiceEdit', component: ServiceEditScreen, permission: 'service:manage' },
];
