import type { StackScreen } from '@/navigation/types';

export const sopScreens: StackScreen[] = [];
