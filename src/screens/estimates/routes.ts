import type { StackScreen } from '@/navigation/types';

export const estimateScreens: StackScreen[] = [];
