import type { StackScreen } from '@/navigation/types';

export const reportScreens: StackScreen[] = [];
