import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { UiProvider } from '@/components/UiProvider';
import type { Device } from '@/device/adapters';
import { DeviceContext } from '@/device/DeviceContext';
import { createFakeDevice } from './createFakeDevice';

export function renderWithProviders(
  element: ReactElement,
  { device = createFakeDevice() }: { device?: Device } = {},
): RenderResult {
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <DeviceContext value={device}>
        <UiProvider themePreference="light" formatSettings={device.getRegionSettings()}>
          {children}
        </UiProvider>
      </DeviceContext>
    );
  }
  return render(element, { wrapper: Providers });
}
