import { verifyDownload, type DownloadResponse } from '@/backend/download';
import type { FilesAdapter } from '@/device/adapters';
import { readState, writeState } from './deviceState';
import { chooseFiles } from './fileTransfer';

async function describeResponse(response: Response): Promise<DownloadResponse> {
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    body: response.ok ? undefined : await response.text(),
  };
}

export const files: FilesAdapter = {
  async pickCsvFile() {
    const [file] = await chooseFiles('.csv,.tsv,.txt', false);
    if (!file) return { status: 'cancelled' };
    const value = { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() };
    return { status: 'success', value };
  },

  async shareDownload(file, url, headers) {
    const download = fetch(url, { headers });
    await verifyDownload(download.then(describeResponse));
    const response = await download;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async shareText(text) {
    writeState('sharedTexts', [...readState('sharedTexts'), text]);
    // Headless Chromium denies clipboard access; a test reads `sharedTexts` instead.
    await navigator.clipboard.writeText(text).catch(console.info);
  },
};
