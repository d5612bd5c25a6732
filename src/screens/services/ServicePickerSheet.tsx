import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServiceTerms } from '@domain/services';
import type { Service } from '@/backend/types';
import { PickerSheet } from '@/components/common/PickerSheet';
import { useRecordCreation } from '@/hooks/useRecordCreation';
import { useActiveRecords } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getDecorativeTone } from '@/theme/tones';
import { sortServices } from './services.view';

interface ServicePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The vehicle size whose prices and durations are shown. */
  sizeId: string | null;
  onSelect: (service: Service) => void;
}

/** A service that is created from the sheet becomes the choice. */
export function ServicePickerSheet({
  isOpen,
  onClose,
  sizeId,
  onSelect,
}: ServicePickerSheetProps): ReactElement | null {
  const { t } = useTranslation('services');
  const format = useFormat();
  const navigation = useAppNavigation();
  const services = useActiveRecords('services');
  const reserveServiceId = useRecordCreation('services', onSelect);
  if (!isOpen) return null;

  const options = sortServices(services).map((service) => {
    const { price, durationMin } = getServiceTerms(service, sizeId);
    return {
      value: service.id,
      label: service.name,
      description: durationMin > 0 ? format.duration(durationMin) : undefined,
      figure: format.money(price),
      icon: Sparkles,
      tone: getDecorativeTone(service.name),
    };
  });

  function selectService(serviceId: string): void {
    const service = services.find(({ id }) => id === serviceId);
    if (service) onSelect(service);
  }

  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('picker.title')}
      options={options}
      onSelect={selectService}
      createAction={{
        label: t('editor.newTitle'),
        onPress: (name) =>
          navigation.navigate('ServiceEdit', { name, newServiceId: reserveServiceId() }),
      }}
      emptyMessage={t('picker.empty')}
    />
  );
}
