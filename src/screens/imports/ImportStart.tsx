import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CLIENT_IMPORT_FIELDS,
  PRODUCT_IMPORT_FIELDS,
  REQUIRED_PRODUCT_FIELDS,
  VEHICLE_IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '@domain/imports';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import type { Tone } from '@/theme/tones';
import { ImportProgress } from './ImportProgress';
import { useCsvActions } from './useCsvActions';
import type { ImportStage } from './useCsvImport';

type Fields = readonly ImportField[];

const FIELDS_BY_KIND: Record<ImportKind, { all: Fields; required: Fields }> = {
  inventory: { all: PRODUCT_IMPORT_FIELDS, required: REQUIRED_PRODUCT_FIELDS },
  clients: { all: [...CLIENT_IMPORT_FIELDS, ...VEHICLE_IMPORT_FIELDS], required: ['name'] },
};

function ColumnGroup(props: { title: string; fields: Fields; tone: Tone }): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <Stack gap="sm">
      <Text variant="secondary">{props.title}</Text>
      <Row wrap gap="sm">
        {props.fields.map((field) => (
          <Pill key={field} label={t(`fields.${field}`)} tone={props.tone} />
        ))}
      </Row>
    </Stack>
  );
}

interface ImportStartProps {
  kind: ImportKind;
  stage: ImportStage | null;
  refusal?: { fileName: string; message: string };
  onChooseFile: () => void;
}

export function ImportStart({
  kind,
  stage,
  refusal,
  onChooseFile,
}: ImportStartProps): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { downloadTemplate, isDownloading } = useCsvActions(kind);
  const { all: allFields, required: requiredFields } = FIELDS_BY_KIND[kind];
  const optionalFields = allFields.filter((field) => !requiredFields.includes(field));
  const tips = [t('start.saveAs'), t(`start.matching.${kind}`), t('start.blankCells')];

  const footer = stage ? (
    <ImportProgress stage={stage} />
  ) : (
    <Button
      label={t('start.chooseFile')}
      icon={FolderOpen}
      isDisabled={isOffline}
      onPress={onChooseFile}
    />
  );

  return (
    <Screen
      title={t(`title.${kind}`)}
      subtitle={t('start.message')}
      hasLargeTitle
      onBack={navigation.goBack}
      footer={footer}
    >
      <ConnectionNotice message={t('start.offline')} />
      {refusal && (
        <Banner
          tone="danger"
          title={t('start.refused', { fileName: refusal.fileName })}
          message={refusal.message}
        />
      )}
      <SectionCard title={t('start.columnsTitle')} icon={Columns3}>
        <ColumnGroup title={t('start.required')} fields={requiredFields} tone="accent" />
        <ColumnGroup title={t('start.optional')} fields={optionalFields} tone="neutral" />
        <Button
          variant="secondary"
          label={t('actions.template')}
          icon={FileSpreadsheet}
          isLoading={isDownloading}
          isDisabled={isOffline}
          onPress={downloadTemplate}
        />
      </SectionCard>
      <SectionCard title={t('start.tipsTitle')} icon={Lightbulb}>
        {tips.map((tip) => (
          <Row key={tip}>
            <Icon icon={Check} tone="success" size={18} />
            <Text style={{ flex: 1 }}>{tip}</Text>
          </Row>
        ))}
      </SectionCard>
    </Screen>
  );
}
