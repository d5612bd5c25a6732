import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { ImportStage } from './useCsvImport';

const PROGRESS_BY_STAGE: Record<ImportStage, number> = {
  sending: 0.1,
  checking: 0.6,
  saving: 0.45,
  syncing: 0.8,
};

export function ImportProgress({ stage }: { stage: ImportStage }): ReactElement {
  const { t } = useTranslation('imports');
  const label = t(`progress.${stage}`);
  return (
    <Stack gap="sm" padding="sm">
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {label}
      </Text>
      <ProgressBar progress={PROGRESS_BY_STAGE[stage]} label={label} />
    </Stack>
  );
}
