import type { ReactElement, ReactNode } from 'react';
import { GradientBackground } from '@/components/common/GradientBackground';
import { Stack } from '@/components/common/Stack';

/** A full screen with no header, shown while the app has no shop to show. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack flex={1} justify="center" padding="xxl" gap="xl">
      <GradientBackground />
      {children}
    </Stack>
  );
}
