import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { DecimalField } from '@/components/forms/DecimalField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useRecordCreation } from '@/hooks/useRecordCreation';
import { useActiveRecords } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getDecorativeTone } from '@/theme/tones';
import type { ServiceControl } from './service.model';

export function ServiceDetailsSection({ control }: { control: ServiceControl }): ReactElement {
  const { t } = useTranslation(['services', 'sops']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { field: sopField } = useController({ control, name: 'sopId' });
  const reserveSopId = useRecordCreation('sops', (sop) => sopField.onChange(sop.id));
  const sopOptions = useActiveRecords('sops')
    .map((sop) => ({
      value: sop.id,
      label: sop.title,
      description: t('sops:stepCount', { count: sop.steps.length }),
      keywords: sop.category,
      icon: ListChecks,
      tone: getDecorativeTone(sop.category),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <SectionCard title={t('editor.details')} icon={Sparkles}>
      <TextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
      />
      <Row align="flex-start">
        <DecimalField
          control={control}
          name="price"
          label={t('price')}
          prefix={format.currencySymbol}
          flex={1}
        />
        <DecimalField
          control={control}
          name="durationMin"
          label={t('editor.duration')}
          suffix={t('editor.minutesSuffix')}
          inputMode="numeric"
          flex={1}
        />
      </Row>
      <SelectField
        control={control}
        name="sopId"
        label={t('editor.sop')}
        hint={t('editor.sopHint')}
        options={sopOptions}
        createAction={{
          label: t('sops:editor.newTitle'),
          onPress: () => navigation.navigate('SopEdit', { newSopId: reserveSopId() }),
        }}
        emptyMessage={t('editor.noSops')}
        isOptional
      />
      <DecimalField
        control={control}
        name="repeatIntervalDays"
        label={t('editor.repeatInterval')}
        hint={t('editor.repeatIntervalHint')}
        suffix={t('editor.daysSuffix')}
        inputMode="numeric"
        isOptional
      />
    </SectionCard>
  );
}
