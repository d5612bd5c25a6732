import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '@domain/imports';
import { createRequest } from '@/backend/request';
import type { SheetAction } from '@/components/common/ActionSheet';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFileDownload } from '@/screens/shared/useFileDownload';

export interface CsvActions {
  /** Import CSV, Export CSV and Download template, for an `ActionSheet`. */
  actions: SheetAction[];
  openImport: () => void;
  downloadTemplate: () => Promise<void>;
  isDownloading: boolean;
}

export function useCsvActions(kind: ImportKind): CsvActions {
  const { t } = useTranslation('imports');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const today = useToday();
  const { isRunning, shareFile } = useFileDownload();

  function shareCsv(path: 'export' | 'template', nameSuffix: string): Promise<void> {
    const file = { name: `${kind}-${nameSuffix}.csv`, mimeType: 'text/csv' };
    return shareFile(createRequest('get', `/${kind}/${path}`, {}), file);
  }

  const openImport = (): void => navigation.navigate('CsvImport', { kind });
  const downloadTemplate = (): Promise<void> => shareCsv('template', 'template');
  const actions: SheetAction[] = [
    {
      label: t('actions.import'),
      description: t(`actions.importHint.${kind}`),
      icon: Upload,
      onPress: openImport,
    },
    {
      label: t('actions.export'),
      description: t(`actions.exportHint.${kind}`),
      icon: Download,
      onPress: () => shareCsv('export', today),
    },
    {
      label: t('actions.template'),
      description: t('actions.templateHint'),
      icon: FileSpreadsheet,
      onPress: downloadTemplate,
    },
  ];

  return {
    actions: actions.map((action) => ({
      ...action,
      description: isOffline ? t('actions.needsConnection') : action.description,
      isDisabled: isOffline || isRunning,
    })),
    openImport,
    downloadTemplate,
    isDownloading: isRunning,
  };
}
