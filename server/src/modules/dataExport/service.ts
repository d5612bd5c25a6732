import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ShopScope } from '../../context.ts';
import { selectRows } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { describeError } from '../../logging.ts';
import { getPhotoPaths } from '../../media/mediaPaths.ts';
import { exportClients } from '../imports/clients/export.ts';
import { exportInventory } from '../imports/inventory/export.ts';
import { photos } from '../photos/tables.ts';
import { writeRecordFiles } from './recordFiles.ts';
import { createZipStream, type ArchiveEntry } from './zipStream.ts';

async function listPhotoEntries(scope: ShopScope): Promise<ArchiveEntry[]> {
  const rows = await selectRows(scope, photos);
  return rows.map(({ storageKey }) => ({
    name: `photos/${storageKey}.jpg`,
    sourcePath: getPhotoPaths(scope.config, scope.shop.id, storageKey).original,
  }));
}

/**
 * Reads the records from one snapshot into `spoolDirectory`, so that a slow download holds no
 * database connection.
 */
async function spoolEntries(scope: ShopScope, spoolDirectory: string): Promise<ArchiveEntry[]> {
  await writeFile(path.join(spoolDirectory, 'inventory.csv'), await exportInventory(scope));
  await writeFile(path.join(spoolDirectory, 'clients.csv'), await exportClients(scope));
  const photoEntries = await runTransaction(
    scope,
    async (db) => {
      await writeRecordFiles({ ...scope, db }, spoolDirectory);
      return listPhotoEntries({ ...scope, db });
    },
    'snapshot',
  );
  const fileEntries = (await readdir(spoolDirectory)).map((name) => ({
    name,
    sourcePath: path.join(spoolDirectory, name),
  }));
  return [...fileEntries, ...photoEntries];
}

/** Returns a ZIP archive of the shop's records and photos. */
export async function createShopArchive(scope: ShopScope): Promise<Readable> {
  const spoolDirectory = await mkdtemp(path.join(tmpdir(), `glossbay-export-${scope.shop.id}-`));
  const deleteSpool = (): Promise<void> =>
    rm(spoolDirectory, { recursive: true }).catch((error: unknown) =>
      scope.logger.error({ error: describeError(error) }, 'export spool not deleted'),
    );
  try {
    return createZipStream(await spoolEntries(scope, spoolDirectory)).on('close', deleteSpool);
  } catch (error) {
    await deleteSpool();
    throw error;
  }
}
