import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { PhotoImage } from './PhotoImage';
import { useUnsentUpload } from './useUnsentUpload';

interface StoredPhotoProps {
  storageKey: string;
  /** The accessible name. */
  label: string;
  /** Shows the pending mark without its text, for a photo under about 110 wide. */
  isCompact?: boolean;
  onPress?: () => void;
  /** The photo is 4:3 and as wide as its parent unless this sets its size. */
  style?: StyleProp<ViewStyle>;
}

const MARKS = {
  pending: { icon: CloudUpload, tone: 'warning' },
  rejected: { icon: CircleAlert, tone: 'danger' },
} as const;

/** A thumbnail from the phone or the server, marked until its upload has succeeded. */
export function StoredPhoto({
  storageKey,
  label,
  isCompact = false,
  onPress,
  style,
}: StoredPhotoProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const upload = useUnsentUpload(storageKey);
  const state = upload?.state === 'rejected' ? 'rejected' : 'pending';
  const stateText = t(`uploadStates.${state}`);
  const fullLabel = upload ? `${label}, ${stateText}` : label;

  const content = (
    <>
      <PhotoImage storageKey={storageKey} label={fullLabel} size="thumbnail" fit="cover" />
      {upload && (
        <Row gap="xs" style={styles.mark}>
          <Icon {...MARKS[state]} size={14} />
          {!isCompact && (
            <Text variant="label" tone={MARKS[state].tone}>
              {stateText}
            </Text>
          )}
        </Row>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={fullLabel} onPress={() => onPress()} style={[styles.frame, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.frame, style]}>{content}</View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 4 / 3,
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.raised,
    },
    mark: {
      position: 'absolute',
      left: spacing.xs,
      bottom: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.small,
      backgroundColor: colors.surface,
    },
  });
