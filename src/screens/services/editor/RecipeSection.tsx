import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useDevice } from '@/device/DeviceContext';
import { ProductPickerSheet } from '@/screens/inventory/ProductPickerSheet';
import type { ServiceFields } from '@/sync/mutations/services';
import { RecipeLineFields } from './RecipeLineFields';
import { createRecipeLineValues, type ServiceControl } from './service.model';

interface RecipeSectionProps {
  control: ServiceControl;
  draft: ServiceFields;
}

export function RecipeSection({ control, draft }: RecipeSectionProps): ReactElement {
  const { t } = useTranslation('services');
  const { createId } = useDevice();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'recipeLines',
    keyName: 'key',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SectionCard
        title={t('recipe.title')}
        icon={FlaskConical}
        detail={fields.length > 0 ? t('productCount', { count: fields.length }) : undefined}
        isDivided
      >
        {fields.map(({ id, productId }, index) => (
          <RecipeLineFields
            key={id}
            control={control}
            index={index}
            productId={productId}
            line={draft.recipeLines.find((line) => line.id === id)}
            onRemove={() => remove(index)}
          />
        ))}
        <Stack padding="lg">
          {fields.length === 0 && <Text color="muted">{t('recipe.empty')}</Text>}
          <Button
            variant="secondary"
            icon={Plus}
            label={t('recipe.addProduct')}
            isDisabled={fields.length >= LIMITS.lineCount}
            onPress={() => setIsPickerOpen(true)}
          />
        </Stack>
      </SectionCard>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(product) => append(createRecipeLineValues(createId(), product))}
      />
    </>
  );
}
