import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncState } from '@/hooks/useReplica';
import { useStoredValue } from '@/hooks/useStoredValue';
import { getCodeMessage } from '@/i18n/errorMessages';
import { useFormat } from '@/i18n/useFormat';
import { LAST_SYNCED_AT } from '@/sync/syncStore';
import { getDownloadPercent } from './syncBanner.view';

const APPEARANCE_BY_STATUS = {
  offline: { icon: WifiOff, tone: 'warning' },
  notSaved: { icon: CloudAlert, tone: 'danger' },
  waiting: { icon: CloudUpload, tone: 'info' },
  downloading: { icon: CloudDownload, tone: 'info' },
  upToDate: { icon: CloudCheck, tone: 'success' },
} as const;

interface SyncStatusCardProps {
  pendingCount: number;
  rejectedCount: number;
}

function getStatus(
  counts: SyncStatusCardProps,
  { isOffline, isDownloading }: { isOffline: boolean; isDownloading: boolean },
): keyof typeof APPEARANCE_BY_STATUS {
  if (isOffline) return 'offline';
  if (counts.rejectedCount > 0) return 'notSaved';
  if (isDownloading) return 'downloading';
  return counts.pendingCount > 0 ? 'waiting' : 'upToDate';
}

export function SyncStatusCard(counts: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const now = useNow();
  const refresh = useRefresh();
  const [isSyncing, startSyncing] = useTransition();
  const [lastSyncedAt] = useStoredValue(LAST_SYNCED_AT);
  const errorCode = useSyncState((state) => state.errorCode);
  const download = useSyncState((state) => state.download);
  const isOffline = useIsOffline();
  const status = getStatus(counts, { isOffline, isDownloading: download !== null });
  const serverProblem = errorCode && errorCode !== 'offline' ? getCodeMessage(errorCode) : null;
  const hint = status === 'offline' ? t('status.offlineHint') : serverProblem;
  return (
    <Card gap="lg">
      <Row>
        <IconTile {...APPEARANCE_BY_STATUS[status]} />
        <Stack flex={1} gap="xxs">
          <Text variant="sectionTitle">
            {t(`status.${status}`, { count: counts.pendingCount })}
          </Text>
          <Text variant="secondary">
            {lastSyncedAt
              ? t('status.lastSynced', { time: format.timeAgo(lastSyncedAt, now) })
              : t('status.neverSynced')}
          </Text>
        </Stack>
      </Row>
      {download && (
        <ProgressBar
          label={t('status.downloading')}
          progress={getDownloadPercent(download) / 100}
          tone="info"
        />
      )}
      {hint ? <Text>{hint}</Text> : null}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('status.syncNow')}
        isLoading={isSyncing}
        onPress={() => startSyncing(refresh)}
      />
    </Card>
  );
}
