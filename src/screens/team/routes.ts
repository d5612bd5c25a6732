import type { StackScreen } from '@/navigation/types';

export const teamScreens: StackScreen[] = [];
