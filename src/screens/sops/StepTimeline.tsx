import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sop } from '@/backend/types';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { StepNumber } from './StepNumber';

export function StepTimeline({ steps }: Pick<Sop, 'steps'>): ReactElement {
  const { t } = useTranslation('sops');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const photos = steps.flatMap(({ photoKey, text }, index) =>
    photoKey
      ? { storageKey: photoKey, title: t('stepLabel', { number: index + 1 }), subtitle: text }
      : [],
  );

  return (
    <>
      <Stack role="list" gap="xs">
        {steps.map(({ id, text, minutes, photoKey }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <Row key={id} role="listitem" align="stretch">
              <Stack align="center" gap="xs">
                <StepNumber number={index + 1} />
                {!isLast && <View style={styles.connector} />}
              </Stack>
              <Stack flex={1} gap="sm" style={[styles.content, !isLast && styles.spaced]}>
                <Text color="heading">{text}</Text>
                {minutes ? <Pill icon={Timer} label={format.duration(minutes)} /> : null}
                {photoKey && (
                  <StoredPhoto
                    storageKey={photoKey}
                    label={t('stepPhotoLabel', { number: index + 1 })}
                    onPress={() => setOpenKey(photoKey)}
                    style={styles.photo}
                  />
                )}
              </Stack>
            </Row>
          );
        })}
      </Stack>
      <PhotoViewer photos={photos} openKey={openKey} onOpenKeyChange={setOpenKey} />
    </>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    connector: { flex: 1, width: 2, backgroundColor: colors.controlBorder },
    content: { paddingTop: spacing.xs },
    spaced: { paddingBottom: spacing.lg },
    photo: { aspectRatio: 16 / 10 },
  });
