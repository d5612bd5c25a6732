import type { StackScreen } from '@/navigation/types';

export const calculatorScreens: StackScreen[] = [];
