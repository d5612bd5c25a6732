import type { StackScreen } from '@/navigation/types';
import { CalculatorScreen } from './CalculatorScreen';

export const calculatorScreens: StackScreen[] = [
  { name: 'Calculator', component: CalculatorScreen, permission: 'product:read' },
];
