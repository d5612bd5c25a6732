import type { ApiRequest } from '@/backend/request';
import type { SharedFile } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';
import { useServerAction } from '@/hooks/useServerAction';

export interface FileDownload {
  isRunning: boolean;
  /** Downloads the file that `request` gives and opens the share sheet. A toast shows a failure. */
  shareFile(request: ApiRequest, file: SharedFile): Promise<void>;
}

export function useFileDownload(): FileDownload {
  const { files } = useDevice();
  const { isRunning, run } = useServerAction();
  return {
    isRunning,
    async shareFile(request, file) {
      await run((api) => {
        const { url, headers } = api.getDownload(request);
        return files.shareDownload(file, url, headers);
      });
    },
  };
}
