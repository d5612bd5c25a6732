import { createRequest } from '@/backend/request';
import { usePermission } from '@/hooks/useMembership';
import { useToday } from '@/hooks/useToday';
import { useFileDownload } from '@/screens/shared/useFileDownload';

export interface DataExport {
  /** Only the owner can export all data. */
  canExport: boolean;
  isExporting: boolean;
  /** Downloads the shop's archive and opens the share sheet. A toast shows a failure. */
  exportData: () => Promise<void>;
}

export function useDataExport(): DataExport {
  const canExport = usePermission('shop:own');
  const today = useToday();
  const { isRunning, shareFile } = useFileDownload();
  const file = { name: `glossbay-${today}.zip`, mimeType: 'application/zip' };
  return {
    canExport,
    isExporting: isRunning,
    exportData: () => shareFile(createRequest('get', '/data-export', {}), file),
  };
}
