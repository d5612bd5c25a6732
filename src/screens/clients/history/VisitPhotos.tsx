import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Job } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';

const SHOWN_PHOTO_COUNT = 3;

/** A strip of a job's before and after photos. */
export function VisitPhotos({ photos }: Pick<Job, 'photos'>): ReactElement | null {
  const { t } = useTranslation('clients');
  const workPhotos = photos.filter(({ kind }) => kind === 'before' || kind === 'after');
  if (workPhotos.length === 0) return null;
  const hiddenCount = workPhotos.length - SHOWN_PHOTO_COUNT;
  return (
    <Row gap="sm">
      {workPhotos.slice(-SHOWN_PHOTO_COUNT).map(({ storageKey, kind }) => (
        <StoredPhoto
          key={storageKey}
          storageKey={storageKey}
          label={t(kind === 'before' ? 'history.beforePhoto' : 'history.afterPhoto')}
          isCompact
          style={styles.photo}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondaryStrong">{t('history.morePhotos', { count: hiddenCount })}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: '27%' } });
