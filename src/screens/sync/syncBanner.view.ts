import { i18n } from '@/i18n/i18n';
import type { SyncState } from '@/sync/syncStore';

export interface SyncSummary extends Pick<SyncState, 'download' | 'errorCode'> {
  isOffline: boolean;
  pendingCount: number;
  rejectedCount: number;
}

export interface SyncNotice {
  kind: 'notSaved' | 'offline' | 'delayed' | 'downloading';
  message: string;
}

/** Stops at 99: records that change during the download arrive twice, and can pass the total. */
export function getDownloadPercent(download: NonNullable<SyncState['download']>): number {
  return Math.min(99, Math.floor((100 * download.receivedCount) / download.totalCount));
}

/** Returns the one thing about sync that the user most needs to know, if there is any. */
export function getSyncNotice(summary: SyncSummary): SyncNotice | null {
  const { isOffline, pendingCount: count, rejectedCount, download, errorCode } = summary;
  if (isOffline) {
    const message =
      count > 0
        ? i18n.t('sync:banner.offlineWithChanges', { count })
        : i18n.t('sync:banner.offline');
    return { kind: 'offline', message };
  }
  if (rejectedCount > 0) {
    return { kind: 'notSaved', message: i18n.t('sync:banner.notSaved', { count: rejectedCount }) };
  }
  if (errorCode && count > 0) {
    return { kind: 'delayed', message: i18n.t('sync:banner.delayed', { count }) };
  }
  if (download) {
    const percent = getDownloadPercent(download);
    return { kind: 'downloading', message: i18n.t('sync:banner.downloading', { percent }) };
  }
  return null;
}
