import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { ComparisonSlider } from './ComparisonSlider';
import { PhotoModal } from './PhotoModal';
import { StoredPhoto } from './StoredPhoto';

interface PhotoStripProps {
  kind: 'before' | 'after';
  storageKeys: readonly string[];
  selectedKey: string;
  onSelect: (storageKey: string) => void;
}

function PhotoStrip({ kind, storageKeys, selectedKey, onSelect }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  return (
    <Stack gap="xs">
      <Text variant="secondaryStrong">{t(`kinds.${kind}`)}</Text>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {storageKeys.map((storageKey, index) => (
          <StoredPhoto
            key={storageKey}
            storageKey={storageKey}
            label={t('photoLabel', { kind: t(`kinds.${kind}`), number: index + 1 })}
            isCompact
            onPress={() => onSelect(storageKey)}
            style={[styles.thumbnail, storageKey === selectedKey && styles.selected]}
          />
        ))}
      </ScrollView>
    </Stack>
  );
}

interface ComparisonViewerProps {
  beforeKeys: readonly string[];
  afterKeys: readonly string[];
  onClose: () => void;
}

export function ComparisonViewer({
  beforeKeys,
  afterKeys,
  onClose,
}: ComparisonViewerProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const [beforeKey, setBeforeKey] = useState(beforeKeys[0]);
  const [afterKey, setAfterKey] = useState(afterKeys[0]);
  if (!beforeKey || !afterKey) return null;

  return (
    <PhotoModal title={t('compare.title')} subtitle={t('compare.hint')} onClose={onClose}>
      <ComparisonSlider beforeKey={beforeKey} afterKey={afterKey} />
      {(beforeKeys.length > 1 || afterKeys.length > 1) && (
        <Stack padding="lg">
          <PhotoStrip
            kind="before"
            storageKeys={beforeKeys}
            selectedKey={beforeKey}
            onSelect={setBeforeKey}
          />
          <PhotoStrip
            kind="after"
            storageKeys={afterKeys}
            selectedKey={afterKey}
            onSelect={setAfterKey}
          />
        </Stack>
      )}
    </PhotoModal>
  );
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    strip: { gap: spacing.sm },
    thumbnail: { height: sizes.checklistRow },
    selected: { borderWidth: 3, borderColor: colors.accent },
  });
