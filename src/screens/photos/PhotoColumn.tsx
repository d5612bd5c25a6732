import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import type { PhotoSource } from './photoCapture';
import { StoredPhoto } from './StoredPhoto';

interface PhotoColumnProps {
  kind: 'before' | 'after';
  storageKeys: readonly string[];
  isCameraDenied: boolean;
  onAdd: (source: PhotoSource) => void;
  onOpen: (storageKey: string) => void;
}

/** Past this many, a column shows two photos across, so that it stays short. */
const MAX_FULL_WIDTH_COUNT = 2;

export function PhotoColumn({
  kind,
  storageKeys,
  isCameraDenied,
  onAdd,
  onOpen,
}: PhotoColumnProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const isCompact = storageKeys.length > MAX_FULL_WIDTH_COUNT;
  return (
    <Stack flex={1} gap="sm">
      <Row gap="sm">
        <Text variant="secondaryStrong">{t(`kinds.${kind}`)}</Text>
        {storageKeys.length > 0 && (
          <Text variant="secondary" isTabular>
            {storageKeys.length}
          </Text>
        )}
      </Row>
      <Row wrap gap="xs" align="flex-start" justify="space-between" style={styles.photos}>
        {storageKeys.map((storageKey, index) => (
          <StoredPhoto
            key={storageKey}
            storageKey={storageKey}
            label={t('photoLabel', { kind: t(`kinds.${kind}`), number: index + 1 })}
            isCompact={isCompact}
            onPress={() => onOpen(storageKey)}
            style={isCompact ? styles.halfWidth : styles.fullWidth}
          />
        ))}
        {storageKeys.length === 0 && (
          <Touchable
            onPress={() => onAdd(isCameraDenied ? 'library' : 'camera')}
            style={styles.empty}
          >
            <Text variant="secondary" align="center">
              {t(`empty.${kind}`)}
            </Text>
          </Touchable>
        )}
      </Row>
      <Row gap="sm">
        {!isCameraDenied && (
          <Touchable
            aria-label={t(`takeKind.${kind}`)}
            onPress={() => onAdd('camera')}
            style={[styles.button, styles.cameraButton]}
          >
            <Icon icon={Camera} tone="accent" size={22} />
          </Touchable>
        )}
        <Touchable
          aria-label={t(`chooseKind.${kind}`)}
          onPress={() => onAdd('library')}
          style={styles.button}
        >
          <Icon icon={Images} color="heading" />
        </Touchable>
      </Row>
    </Stack>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    photos: { flexGrow: 1, alignContent: 'flex-start' },
    fullWidth: { width: '100%' },
    halfWidth: { width: '48%', aspectRatio: 1 },
    empty: {
      justifyContent: 'center',
      padding: spacing.md,
      width: '100%',
      aspectRatio: 4 / 3,
      borderRadius: radii.control,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
    },
    button: {
      flex: 1,
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: tones.neutral.tint,
    },
    cameraButton: { flex: 2, backgroundColor: tones.accent.tint },
  });
