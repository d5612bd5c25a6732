import type { StackScreen } from '@/navigation/types';

export const importScreens: StackScreen[] = [];
