import { getDatabaseUrl } from './config.ts';
import { migrateDatabase } from './db/client.ts';
import { loadEnvFile } from './loadEnvFile.ts';

loadEnvFile();
await migrateDatabase(getDatabaseUrl());
console.log('The database is up to date.');
