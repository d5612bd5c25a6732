import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/components/common/EmptyState';
import { UiProvider } from '@/components/UiProvider';
import { useDevice } from '@/device/DeviceContext';
import { i18n } from '@/i18n/i18n';
import { CenteredScreen } from './CenteredScreen';

/** Replaces the whole app after a crash, so it brings its own providers. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const device = useDevice();
  return (
    <UiProvider themePreference="system" formatSettings={device.getRegionSettings()}>
      <CenteredScreen>
        <EmptyState
          title={i18n.t('sync:crash.title')}
          message={i18n.t('sync:crash.message')}
          onRetry={() => resetErrorBoundary()}
        />
      </CenteredScreen>
    </UiProvider>
  );
}
