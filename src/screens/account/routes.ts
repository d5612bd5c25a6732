import type { StackScreen } from '@/navigation/types';

export const accountScreens: StackScreen[] = [];
