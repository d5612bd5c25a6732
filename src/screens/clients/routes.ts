import type { StackScreen } from '@/navigation/types';

export const clientScreens: StackScreen[] = [];
