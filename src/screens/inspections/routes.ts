import type { StackScreen } from '@/navigation/types';

export const inspectionScreens: StackScreen[] = [];
