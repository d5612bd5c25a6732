import type { StackScreen } from '@/navigation/types';

export const inventoryScreens: StackScreen[] = [];
