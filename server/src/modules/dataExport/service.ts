import { createReadStream, existsSync, type ReadStream } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ShopScope } from '../../context.ts';
import { selectRows } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { describeError } from '../../logging.ts';
import { getPhotoPaths } from '../../media/mediaPaths.ts';
import { exportClients } from '../imports/clients/export.ts';
import { exportInventory } from '../imports/inventory/export.ts';
import { photos } from '../photos/tables.ts';
import { writeRecordFiles } from './recordFiles.ts';

interface ArchiveEntry {
  name: string;
  sourcePath: string;
}

async function listPhotoEntries(scope: ShopScope): Promise<ArchiveEntry[]> {
  const rows = await selectRows(scope, photos);
  return rows
    .map(({ storageKey }) => ({
      name: `photos/${storageKey}.jpg`,
      sourcePath: getPhotoPaths(scope.config, scope.shop.id, storageKey).original,
    }))
    .filter(({ sourcePath }) => existsSync(sourcePath));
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

/** Opens one file at a time, and closes it if the download is abandoned. */
function createZipStream(entries: ArchiveEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortOutput = (error: Error): unknown => output.destroy(error);
  let openFile: ReadStream | undefined;
  zipFile.on('error', abortOutput);
  output.on('close', () => openFile?.destroy());
  for (const { name, sourcePath } of entries) {
    zipFile.addReadStreamLazy(name, { compress: !name.endsWith('.jpg') }, (provideStream) => {
      if (output.destroyed) return;
      openFile = createReadStream(sourcePath).on('error', abortOutput);
      provideStream(null, openFile);
    });
  }
  zipFile.end();
  return output;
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
