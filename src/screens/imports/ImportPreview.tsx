import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListScreen } from '@/components/list/ListScreen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ImportProgress } from './ImportProgress';
import { ImportRowCard } from './ImportRowCard';
import { selectRows, type RowFilter } from './importRows.view';
import { StatusFilter } from './StatusFilter';
import type { ImportStage, PreviewedFile } from './useCsvImport';

interface ImportPreviewProps extends PreviewedFile {
  stage: ImportStage | null;
  errorMessage?: string;
  onChooseFile: () => void;
  onConfirm: (shouldApplyFileQty: boolean) => void;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { fileName, preview, stage, errorMessage, onChooseFile, onConfirm } = props;
  const { rows, errorCount, ignoredColumns } = preview;
  const { t } = useTranslation('imports');
  const format = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState<RowFilter>('all');
  const [shouldApplyFileQty, setShouldApplyFileQty] = useState(false);
  const visibleRows = useMemo(() => selectRows(rows, filter), [rows, filter]);
  const staleCount = useMemo(() => rows.filter((row) => row.staleQuantity).length, [rows]);
  const validCount = preview.newCount + preview.updateCount;

  const listHeader = (
    <>
      <StatusFilter preview={preview} value={filter} onChange={setFilter} />
      {ignoredColumns.length > 0 && (
        <Banner
          message={t('preview.ignoredColumns', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
      {staleCount > 0 && (
        <Card>
          <SwitchRow
            label={t('preview.applyFileQty')}
            hint={t('preview.staleHint', { count: staleCount })}
            value={shouldApplyFileQty}
            isDisabled={stage !== null}
            onChange={setShouldApplyFileQty}
          />
        </Card>
      )}
    </>
  );

  function renderFooter(): ReactElement {
    if (stage) return <ImportProgress stage={stage} />;
    if (validCount === 0) {
      return (
        <Button label={t('preview.chooseAnother')} isDisabled={isOffline} onPress={onChooseFile} />
      );
    }
    const problemMessage = isOffline ? t('start.offline') : errorMessage;
    return (
      <>
        {problemMessage && <Banner tone={isOffline ? 'info' : 'danger'} message={problemMessage} />}
        {errorCount > 0 && (
          <Text variant="secondary" align="center">
            {t('preview.skipped', { count: errorCount, rowCount: format.decimal(errorCount) })}
          </Text>
        )}
        <Button
          label={t('preview.confirm', { count: validCount, rowCount: format.decimal(validCount) })}
          isDisabled={isOffline}
          onPress={() => onConfirm(shouldApplyFileQty)}
        />
      </>
    );
  }

  return (
    <ListScreen
      title={t('preview.title')}
      subtitle={fileName}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon={FolderOpen}
          label={t('preview.changeFile')}
          isDisabled={isOffline || stage !== null}
          onPress={onChooseFile}
        />
      }
      listHeader={listHeader}
      items={visibleRows}
      getKey={(row) => String(row.lineNumber)}
      renderItem={(row) => <ImportRowCard row={row} shouldApplyFileQty={shouldApplyFileQty} />}
      emptyState={{ tone: 'neutral', title: t('preview.empty') }}
      footer={renderFooter()}
    />
  );
}
