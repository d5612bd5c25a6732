import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { TextField } from '@/components/forms/TextField';
import { useActiveRecords } from '@/hooks/useReplica';
import { listCategories, type SopControl } from '../sop.model';

export function SopDetailsSection({ control }: { control: SopControl }): ReactElement {
  const { t } = useTranslation('sops');
  const categories = listCategories(useActiveRecords('sops'));
  const { field } = useController({ control, name: 'category' });
  return (
    <SectionCard>
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        autoCapitalize="words"
      />
      <Stack gap="xs">
        <TextField
          control={control}
          name="category"
          label={t('editor.category')}
          placeholder={t('editor.categoryPlaceholder')}
          autoCapitalize="words"
          isOptional
        />
        {categories.length > 0 && (
          <Row wrap gap="sm" style={{ rowGap: 0 }}>
            {categories.map((category) => (
              <Chip
                key={category}
                label={category}
                isSelected={category === field.value}
                onPress={() => field.onChange(category)}
              />
            ))}
          </Row>
        )}
      </Stack>
    </SectionCard>
  );
}
