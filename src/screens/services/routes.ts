import type { StackScreen } from '@/navigation/types';

export const serviceScreens: StackScreen[] = [];
