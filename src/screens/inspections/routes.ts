import type { StackScreen } from '@/navigation/types';
import { InspectionScreen } from './InspectionScreen';
import { InspectionSignScreen } from './InspectionSignScreen';

export const inspectionScreens: StackScreen[] = [
  { name: 'Inspection', component: InspectionScreen, permission: 'job:work' },
  { name: 'InspectionSign', component: InspectionSignScreen, permission: 'job:work' },
];
