import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMarkTitle, type DamageMark } from '@domain/inspections';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import type { SectionHeaderProps } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { MARK_BADGE_SIZE, MarkBadge } from './MarkBadge';

interface MarksSectionProps {
  marks: readonly DamageMark[];
  action?: SectionHeaderProps['action'];
  onPressMark?: (mark: DamageMark) => void;
}

export function MarksSection({ marks, action, onPressMark }: MarksSectionProps): ReactElement {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const viewerPhotos = marks.flatMap((mark) =>
    mark.photoKeys.map((storageKey) => ({ storageKey, title: getMarkTitle(mark) })),
  );

  return (
    <>
      <SectionCard title={t('marks.title')} icon={ScanSearch} action={action} isDivided>
        {marks.map((mark, index) => (
          <View key={mark.id}>
            <ListRow
              variant="plain"
              leading={<MarkBadge index={index} />}
              title={getMarkTitle(mark)}
              hasChevron={onPressMark !== undefined}
              onPress={onPressMark && (() => onPressMark(mark))}
            />
            {(mark.note !== '' || mark.photoKeys.length > 0) && (
              <Stack gap="sm" style={styles.details}>
                {mark.note ? <Text>{mark.note}</Text> : null}
                {mark.photoKeys.length > 0 && (
                  <Row gap="sm" wrap>
                    {mark.photoKeys.map((storageKey, photoIndex) => (
                      <StoredPhoto
                        key={storageKey}
                        storageKey={storageKey}
                        label={t('marks.photoLabel', { number: photoIndex + 1 })}
                        isCompact
                        style={styles.photo}
                        onPress={() => setOpenKey(storageKey)}
                      />
                    ))}
                  </Row>
                )}
              </Stack>
            )}
          </View>
        ))}
        {marks.length === 0 && (
          <Stack padding="lg">
            <Text color="muted">{t('marks.none')}</Text>
          </Stack>
        )}
      </SectionCard>
      <PhotoViewer photos={viewerPhotos} openKey={openKey} onOpenKeyChange={setOpenKey} />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    details: {
      marginTop: -spacing.sm,
      paddingLeft: spacing.lg + MARK_BADGE_SIZE + spacing.md,
      paddingRight: spacing.lg,
      paddingBottom: spacing.lg,
    },
    photo: { width: 88 },
  });
