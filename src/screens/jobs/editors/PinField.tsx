import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Coordinates } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';
import { SiteMap } from '../SiteMap';

interface PinFieldProps {
  pin: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
}

/** About one meter. */
const COORDINATE_DECIMALS = 5;

export function PinField({ pin, onChange }: PinFieldProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { location, links } = useDevice();
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied' | 'failed'>('idle');

  async function pinCurrentLocation(): Promise<void> {
    setStatus('locating');
    try {
      const result = await location.getCurrentLocation();
      if (result.status === 'success') onChange(result.value);
      setStatus(result.status === 'denied' ? 'denied' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <SiteMap pin={pin} onPinChange={onChange} />
      <Text variant="secondary" isTabular>
        {pin
          ? t('site.coordinates', {
              lat: pin.lat.toFixed(COORDINATE_DECIMALS),
              lng: pin.lng.toFixed(COORDINATE_DECIMALS),
            })
          : t(location.MapView ? 'site.pinHint' : 'site.noPin')}
      </Text>
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t('site.denied')}
          action={{ label: t('common:actions.openSettings'), onPress: links.openSettings }}
        />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('site.failed')} />}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('site.useLocation')}
        isLoading={status === 'locating'}
        onPress={pinCurrentLocation}
      />
      {pin && <Button variant="ghost" label={t('site.removePin')} onPress={() => onChange(null)} />}
    </>
  );
}
