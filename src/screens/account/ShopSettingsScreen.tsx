import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { DecimalField } from '@/components/forms/DecimalField';
import { EmailField } from '@/components/forms/EmailField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getCurrencyOptions, getTimeZoneOptions, UNIT_SYSTEM_OPTIONS } from './regionOptions';
import { getShopChanges, shopSettingsSchema, toShopSettingsForm } from './shopSettings.model';
import { VehicleSizesSection } from './VehicleSizesSection';

export function ShopSettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const format = useFormat();
  const mutate = useMutate();
  const [original] = useState(useMembership().shop);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(shopSettingsSchema),
    defaultValues: toShopSettingsForm(original),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (settings) => {
    const changes = getShopChanges(original, settings);
    if (Object.keys(changes).length > 0) {
      if (!(await mutate('updateShop', { id: original.id, changes }))) return;
      showToast(t('shop.saved'));
    }
    markSaved();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('shop.title')}
      onClose={navigation.goBack}
      onSave={save}
      isSaving={formState.isSubmitting}
    >
      {original.needsNameReview && <Banner message={t('shop.reviewName')} />}
      <SectionCard title={t('shop.details')} icon={Store}>
        <Text variant="secondary">{t('shop.detailsHint')}</Text>
        <TextField control={control} name="name" label={t('shop.name')} autoCapitalize="words" />
        <EmailField
          control={control}
          name="email"
          label={t('shop.email')}
          autoComplete="email"
          isOptional
        />
        <TextField
          control={control}
          name="phone"
          label={t('shop.phone')}
          isOptional
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="address"
          label={t('shop.address')}
          isOptional
          multiline
          autoCapitalize="words"
          autoComplete="street-address"
        />
      </SectionCard>
      <SectionCard title={t('shop.region')} icon={Globe}>
        <SegmentedField
          control={control}
          name="unitSystem"
          label={t('shop.unitSystem')}
          options={UNIT_SYSTEM_OPTIONS}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('shop.currency')}
          options={getCurrencyOptions(original.currency)}
        />
        {formState.dirtyFields.currency && (
          <Banner tone="warning" message={t('shop.currencyChanged')} />
        )}
        <SelectField
          control={control}
          name="timeZone"
          label={t('shop.timeZone')}
          options={getTimeZoneOptions(original.timeZone)}
        />
      </SectionCard>
      <SectionCard title={t('shop.rates')} icon={Percent}>
        <DecimalField
          control={control}
          name="taxRate"
          label={t('shop.taxRate')}
          hint={t('shop.taxRateHint')}
          suffix="%"
        />
        <DecimalField
          control={control}
          name="laborRate"
          label={t('shop.laborRate')}
          hint={t('shop.laborRateHint')}
          isOptional
          prefix={formState.dirtyFields.currency ? undefined : format.currencySymbol}
          suffix={t('shop.perHour')}
        />
      </SectionCard>
      <VehicleSizesSection control={control} />
    </FormScreen>
  );
}
