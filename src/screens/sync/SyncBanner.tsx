import { useRoute } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/common/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSyncState } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getSyncNotice } from './syncBanner.view';

const APPEARANCE_BY_KIND = {
  offline: { tone: 'warning', icon: WifiOff },
  notSaved: { tone: 'danger', icon: CloudAlert },
  delayed: { tone: 'warning', icon: CloudUpload },
  downloading: { tone: 'info', icon: CloudDownload },
} as const;

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const route = useRoute();
  const isOffline = useIsOffline();
  const notice = useSyncState(
    useShallow(({ mutations, download, errorCode }) =>
      getSyncNotice({
        isOffline,
        download,
        errorCode,
        pendingCount: mutations.filter(({ state }) => state === 'pending').length,
        rejectedCount: mutations.filter(({ state }) => state === 'rejected').length,
      }),
    ),
  );
  if (!notice || route.name === 'Sync') return null;
  return (
    <Banner
      variant="strip"
      {...APPEARANCE_BY_KIND[notice.kind]}
      message={notice.message}
      action={{ label: t('banner.view'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
