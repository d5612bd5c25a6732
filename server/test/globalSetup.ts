import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../src/db/client.ts';
import { createTestDatabase } from './databases.ts';

/** Migrates one template database, which each test file then copies. */
export async function setup(project: TestProject) {
  const template = await createTestDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
