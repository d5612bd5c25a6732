import type { StackScreen } from '@/navigation/types';

export const syncScreens: StackScreen[] = [];
