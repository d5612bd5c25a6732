import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useDevice } from '@/device/DeviceContext';
import type { Tone } from '@/theme/tones';

interface ContactAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

/** Returns the ways to reach `client`, leaving out those whose detail is missing. */
export function useContactActions(client: Client): ContactAction[] {
  const { t } = useTranslation('clients');
  const { links } = useDevice();
  const openAddress = (address: string) => links.openMaps({ address, pin: null });
  const channels = [
    { name: 'call', icon: Phone, tone: 'success', value: client.phone, open: links.openDialer },
    {
      name: 'text',
      icon: MessageSquare,
      tone: 'info',
      value: client.phone,
      open: links.composeTextMessage,
    },
    { name: 'email', icon: Mail, tone: 'violet', value: client.email, open: links.composeEmail },
    { name: 'map', icon: MapPin, tone: 'accent', value: client.address, open: openAddress },
  ] as const;

  return channels.flatMap(({ name, icon, tone, value, open }) => {
    if (!value) return [];
    const onPress = () => open(value).catch(() => showToast(t('actions.noApp'), 'error'));
    return { label: t(`actions.${name}`), icon, tone, onPress };
  });
}
