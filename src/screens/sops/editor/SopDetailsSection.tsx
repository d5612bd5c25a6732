import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { TextField } from '@/components/forms/TextField';
import { useActiveRecords } from '@/hooks/useReplica';
import { listCategories, type SopControl } from '../sop.model';

export function SopDetailsSection({ control }: { control: SopControl }): ReactElement {
  const { t } = useTranslation('sops');
  const categories = listCategories(useActiveRecords('sops'));
  return (
    <SectionCard>
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        autoCapitalize="words"
      />
      <SuggestionField
        control={control}
        name="category"
        label={t('editor.category')}
        placeholder={t('editor.categoryPlaceholder')}
        suggestions={categories}
        suggestionsLabel={t('editor.categorySuggestions')}
        autoCapitalize="words"
        isOptional
      />
    </SectionCard>
  );
}
