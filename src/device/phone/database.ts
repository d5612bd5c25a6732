import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/storage/database';

export function openDatabase(): Promise<Database> {
  return openDatabaseAsync('glossbay.db');
}
