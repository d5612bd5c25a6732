import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@domain/periods';
import { createRequest } from '@/backend/request';
import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useFormat } from '@/i18n/useFormat';
import { useFileDownload } from '@/screens/shared/useFileDownload';
import { formatPeriod } from './reportPeriod.model';

const EXPORTS = [
  { table: 'summary', icon: ChartColumn },
  { table: 'jobs', icon: CarFront },
  { table: 'invoices', icon: FileText },
  { table: 'payments', icon: Wallet },
] as const;

export function ReportExportButton({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const isOffline = useIsOffline();
  const { shareFile, isRunning: isSharing } = useFileDownload();
  const [isOpen, setIsOpen] = useState(false);

  function shareCsv(table: (typeof EXPORTS)[number]['table']): Promise<void> {
    const { from, to } = period;
    const file = { name: `${table}-${from}-to-${to}.csv`, mimeType: 'text/csv' };
    const request = createRequest('get', '/reports/export/{table}', {
      params: { table },
      query: { from, to },
    });
    return shareFile(request, file);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Share}
        label={t('export.button')}
        isLoading={isSharing}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('export.title')}
        subtitle={isOffline ? t('export.needsConnection') : formatPeriod(period, format)}
        actions={EXPORTS.map(({ table, icon }) => ({
          icon,
          label: t(`export.${table}`),
          description: t(`export.${table}Hint`),
          isDisabled: isOffline,
          onPress: () => shareCsv(table),
        }))}
      />
    </>
  );
}
