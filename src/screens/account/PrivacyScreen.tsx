import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Contact from 'lucide-react-native/icons/contact';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';

const DATA_KINDS = [
  { key: 'account', icon: UserRound, tone: 'accent' },
  { key: 'clients', icon: Contact, tone: 'info' },
  { key: 'photos', icon: Camera, tone: 'violet' },
  { key: 'location', icon: MapPin, tone: 'success' },
  { key: 'calendar', icon: CalendarDays, tone: 'cyan' },
  { key: 'crashes', icon: Bug, tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <Text>{t('privacy.intro')}</Text>
      <SectionCard isDivided>
        {DATA_KINDS.map(({ key, icon, tone }) => (
          <Row key={key} padding="lg" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Stack flex={1} gap="xxs">
              <Text role="heading" variant="rowTitle">
                {t(`privacy.items.${key}.title`)}
              </Text>
              <Text variant="secondary">{t(`privacy.items.${key}.text`)}</Text>
            </Stack>
          </Row>
        ))}
      </SectionCard>
    </Screen>
  );
}
