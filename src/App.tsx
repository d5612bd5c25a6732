import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { AppShell } from '@/AppShell';
import type { Device } from '@/device/adapters';
import { DeviceContext } from '@/device/DeviceContext';
import { RuntimeContext } from '@/hooks/useRuntime';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/sync/RecoveryScreen';
import { createRuntime, type Runtime } from '@/session/runtime';
import { useAppFonts } from '@/theme/useAppFonts';

interface AppProps {
  device: Device;
  apiUrl: string;
}

void SplashScreen.preventAutoHideAsync();

async function startRuntime(options: AppProps): Promise<Runtime> {
  const runtime = await createRuntime(options);
  await runtime.session.resume();
  return runtime;
}

function RunningApp({ device, apiUrl }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const hasFonts = useAppFonts();
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const starting = startRuntime({ device, apiUrl });
    starting.then(setRuntime, showBoundary);
    // A start that failed has been shown, and left nothing to stop.
    return () =>
      void starting.then(
        ({ sync }) => sync.stop(),
        () => {},
      );
  }, [device, apiUrl, showBoundary]);

  const isReady = runtime !== undefined && hasFonts;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <AppShell>
        <RootNavigator />
      </AppShell>
    </RuntimeContext>
  );
}

export function App({ device, apiUrl }: AppProps): ReactElement {
  function handleCrash(error: unknown): void {
    SplashScreen.hide();
    if (error instanceof Error) device.crashReports.recordCrash(error);
  }
  return (
    <DeviceContext value={device}>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleCrash}>
        <RunningApp device={device} apiUrl={apiUrl} />
      </ErrorBoundary>
    </DeviceContext>
  );
}
