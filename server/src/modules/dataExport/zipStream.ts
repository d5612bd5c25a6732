import { open, type FileHandle } from 'node:fs/promises';
import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  name: string;
  sourcePath: string;
}

async function openExistingFile(filePath: string): Promise<FileHandle | null> {
  try {
    return await open(filePath);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Adds an entry only once its file is open, because an open file stays readable when deleted. */
async function addEntries(
  zipFile: ZipFile,
  entries: ArchiveEntry[],
  signal: AbortSignal,
): Promise<void> {
  for (const { name, sourcePath } of entries) {
    const file = await openExistingFile(sourcePath);
    if (!file) continue;
    const input = addAbortSignal(signal, file.createReadStream());
    zipFile.addReadStream(input, name, { compress: !name.endsWith('.jpg') });
    await finished(input);
  }
  zipFile.end();
}

/**
 * Streams `entries` as a ZIP archive, without those whose file is deleted before its turn. Opens
 * one file at a time, and closes it if the download is abandoned.
 */
export function createZipStream(entries: ArchiveEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  const abortOutput = (error: Error): unknown => output.destroy(error);
  zipFile.on('error', abortOutput);
  output.on('close', () => abortController.abort());
  addEntries(zipFile, entries, abortController.signal).catch(abortOutput);
  return output;
}
