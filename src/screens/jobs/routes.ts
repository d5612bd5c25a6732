import type { StackScreen } from '@/navigation/types';

export const jobScreens: StackScreen[] = [];
