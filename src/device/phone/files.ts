import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import Share from 'react-native-share';
import { verifyDownload, type DownloadResponse } from '@/backend/download';
import type { FilesAdapter } from '../adapters';

/** Android file providers label a CSV file with any of these. */
const csvMimeTypes = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const shareDirectory = `${CachesDirectoryPath}/shared`;

async function readBytes(path: string): Promise<ArrayBuffer> {
  const binary = atob(await readFile(path, 'base64'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0)).buffer;
}

/** Runs before a share, not after: on Android the receiving app reads the file after `open` resolves. */
async function emptyShareDirectory(): Promise<void> {
  if (await exists(shareDirectory)) await unlink(shareDirectory);
  await mkdir(shareDirectory);
}

function downloadToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<DownloadResponse> {
  return new Promise((resolve, reject) => {
    const { promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      // iOS would keep a copy of the export in its URL cache.
      cacheable: false,
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: () => reject(new Error('The download was interrupted.')),
    });
    promise.then(resolve, reject);
  });
}

export const files: FilesAdapter = {
  async pickCsvFile() {
    const { assets } = await getDocumentAsync({ type: csvMimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const path = decodeURIComponent(asset.uri.replace('file://', ''));
    const { size } = await stat(path);
    return {
      status: 'success',
      value: { name: asset.name, byteCount: size, readBytes: () => readBytes(path) },
    };
  },

  async shareDownload(file, url, headers) {
    await emptyShareDirectory();
    const path = `${shareDirectory}/${file.name.replace(/[^\w.-]+/g, '-')}`;
    await verifyDownload(downloadToPath(url, headers, path));
    await Share.open({ url: `file://${path}`, type: file.mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
