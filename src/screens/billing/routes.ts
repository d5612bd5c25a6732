import type { StackScreen } from '@/navigation/types';

export const billingScreens: StackScreen[] = [];
