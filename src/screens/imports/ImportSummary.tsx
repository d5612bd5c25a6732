import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '@domain/imports';
import type { Schemas } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { ListScreen } from '@/components/list/ListScreen';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ImportRowCard } from './ImportRowCard';
import { selectSkippedRows, type ImportRow } from './importRows.view';
import type { PreviewedFile } from './useCsvImport';

function SummaryCard({ summary }: { summary: Schemas['ImportSummary'] }): ReactElement {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { newCount, updateCount, unchangedCount, errorCount } = summary;
  const count = newCount + updateCount;
  return (
    <Card>
      <Stack align="center" padding="md">
        <IconTile icon={CircleCheck} tone={count > 0 ? 'success' : 'neutral'} size={64} />
        <Text variant="figure" role="heading" align="center" aria-live="polite">
          {t('summary.title', { count, rowCount: format.decimal(count) })}
        </Text>
      </Stack>
      <Divider />
      <DetailRow label={t('summary.added')} value={format.decimal(newCount)} />
      <DetailRow
        label={t('summary.updated')}
        value={format.decimal(updateCount - unchangedCount)}
      />
      <DetailRow label={t('summary.unchanged')} value={format.decimal(unchangedCount)} />
      <DetailRow
        label={t('summary.skipped')}
        value={format.decimal(errorCount)}
        tone={errorCount > 0 ? 'danger' : undefined}
      />
    </Card>
  );
}

interface ImportSummaryProps extends PreviewedFile {
  kind: ImportKind;
  summary: Schemas['ImportSummary'];
}

export function ImportSummary(props: ImportSummaryProps): ReactElement {
  const { kind, fileName, preview, summary } = props;
  const { t } = useTranslation(['imports', 'common']);
  const { goBack } = useAppNavigation();
  const skippedRows = useMemo(
    () => selectSkippedRows(preview.rows, summary.outdatedLineNumbers),
    [preview, summary],
  );
  const layoutProps = {
    title: t(`title.${kind}`),
    subtitle: fileName,
    onBack: goBack,
    footer: <Button label={t('common:actions.done')} onPress={goBack} />,
  };

  if (skippedRows.length === 0) {
    return (
      <Screen {...layoutProps} hasLargeTitle>
        <SummaryCard summary={summary} />
      </Screen>
    );
  }
  const heading = {
    sectionTitle: t('summary.skippedTitle'),
    sectionDetail: t('summary.skippedHint'),
  };
  return (
    <ListScreen<ImportRow>
      {...layoutProps}
      listHeader={<SummaryCard summary={summary} />}
      items={[heading, ...skippedRows]}
      getKey={(row) => String(row.lineNumber)}
      renderItem={(row) => <ImportRowCard row={row} />}
      emptyState={{ title: t('preview.empty') }}
    />
  );
}
