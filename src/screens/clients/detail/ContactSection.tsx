import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';

const CONTACT_FIELDS = ['phone', 'email', 'address'] as const;

export function ContactSection({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const fields = CONTACT_FIELDS.filter((field) => client[field]);
  return (
    <SectionCard title={t('client.contact')} icon={User}>
      {fields.map((field) => (
        <DetailRow
          key={field}
          variant="stacked"
          label={t(`client.${field}`)}
          value={
            <Text color="heading" selectable>
              {client[field]}
            </Text>
          }
        />
      ))}
      {fields.length === 0 && <Text color="muted">{t('client.noContact')}</Text>}
    </SectionCard>
  );
}
