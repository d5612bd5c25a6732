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
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: path, headers }).promise;
    if (statusCode !== 200) throw new Error(`The download returned status ${statusCode}.`);
    await Share.open({ url: `file://${path}`, type: file.mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
