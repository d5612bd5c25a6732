import type { StackScreen } from '@/navigation/types';
import { CsvImportScreen } from './CsvImportScreen';

export const importScreens: StackScreen[] = [
  { name: 'CsvImport', component: CsvImportScreen, permission: 'product:manage' },
];
