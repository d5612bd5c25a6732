import type { StackScreen } from '@/navigation/types';

export const activityScreens: StackScreen[] = [];
