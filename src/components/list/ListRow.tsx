import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '@/theme/theme';
import type { Tone } from '@/theme/tones';
import { useStyles } from '@/theme/useStyles';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** The tone of the icon tile. */
  tone?: Tone;
  avatarName?: string;
  leading?: ReactNode;
  figure?: string;
  figureTone?: Tone;
  figureCaption?: string;
  pill?: ReactNode;
  /** Sits outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  footer?: ReactNode;
  /** `plain` has no card of its own, for a divided `SectionCard` or a sheet. */
  variant?: 'card' | 'plain';
  onPress?: () => void;
  onLongPress?: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, avatarName, figure, figureCaption, pill, trailing, onPress } =
    props;
  const styles = useStyles(createStyles);

  const content = (
    <>
      <Row>
        {props.leading}
        {icon && <IconTile icon={icon} tone={props.tone} />}
        {avatarName !== undefined && <Avatar name={avatarName} />}
        <Stack flex={1} gap="xxs">
          <Text variant="rowTitle" tone={props.titleTone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {figure || figureCaption || pill ? (
          <Stack gap="xs" align="flex-end" style={styles.figures}>
            {figure ? (
              <Text variant="rowTitle" tone={props.figureTone} align="right" isTabular>
                {figure}
              </Text>
            ) : null}
            {figureCaption ? (
              <Text variant="secondary" align="right" isTabular>
                {figureCaption}
              </Text>
            ) : null}
            {pill}
          </Stack>
        ) : null}
        {props.hasChevron && <Icon icon={ChevronRight} size={18} />}
      </Row>
      {props.footer}
    </>
  );

  const row = (
    <Row gap="none">
      {onPress ? (
        <Touchable
          aria-label={props.accessibilityLabel}
          accessibilityState={{ selected: props.isSelected }}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );

  return props.variant === 'plain' ? row : <Card padding="none">{row}</Card>;
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      justifyContent: 'center',
      gap: spacing.md,
      minHeight: sizes.checklistRow,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    figures: { maxWidth: '45%' },
    trailing: { marginLeft: -spacing.sm, paddingRight: spacing.md },
  });
