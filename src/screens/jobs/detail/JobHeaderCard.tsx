import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useMembership } from '@/hooks/useMembership';
import { joinDetails } from '@/i18n/joinDetails';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { JobStatusPill } from '../JobStatusPill';
import { ChecklistRing } from './checklist/ChecklistRing';
import { useJobLinks } from './useJobLinks';

export function JobHeaderCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const styles = useStyles(createStyles);
  const { callClient, openMaps } = useJobLinks(job);
  const { client, vehicle } = job;
  const size = useMembership().shop.vehicleSizes.find(({ id }) => id === vehicle.sizeId);
  const vehicleDetails = joinDetails([size?.name, vehicle.color, vehicle.plate]);
  const notes = [
    { label: t('detail.preferences'), text: client.preferences },
    { label: t('detail.vehicleNotes'), text: vehicle.notes },
    { label: t('detail.notes'), text: job.notes },
  ].filter(({ text }) => text !== '');

  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Stack flex={1} gap="xs">
            <JobStatusPill job={job} />
            <Text role="heading" variant="figure" isTabular={false} maxFontSizeMultiplier={1.15}>
              {getVehicleTitle(vehicle)}
            </Text>
          </Stack>
          {job.status !== 'cancelled' && <ChecklistRing job={job} />}
        </Row>
        {vehicleDetails !== '' && <Text color="muted">{vehicleDetails}</Text>}
      </Stack>
      <Divider />
      <Row>
        <Avatar name={client.name} />
        <Stack flex={1} gap="none">
          <Text variant="rowTitle">{client.name}</Text>
          {client.phone || client.email ? (
            <Text variant="secondary" selectable>
              {client.phone ?? client.email}
            </Text>
          ) : null}
        </Stack>
        <Row gap="xs">
          {callClient && (
            <IconButton
              variant="tinted"
              tone="success"
              icon={Phone}
              label={t('detail.call', { name: client.name })}
              onPress={callClient}
            />
          )}
          {openMaps && (
            <IconButton
              variant="tinted"
              tone="info"
              icon={Navigation}
              label={t('detail.map')}
              onPress={openMaps}
            />
          )}
        </Row>
      </Row>
      {notes.length > 0 && (
        <Stack gap="sm" padding="md" style={styles.notes}>
          {notes.map(({ label, text }) => (
            <Stack key={label} gap="none">
              <Text variant="label" tone="warning">
                {label}
              </Text>
              <Text color="heading">{text}</Text>
            </Stack>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const createStyles = ({ radii, tones }: Theme) =>
  StyleSheet.create({
    notes: { borderRadius: radii.control, backgroundColor: tones.warning.tint },
  });
