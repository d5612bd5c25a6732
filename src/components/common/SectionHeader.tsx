import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionHeaderProps {
  title: string;
  icon?: LucideIcon;
  /** Muted text at the right, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; accessibilityLabel?: string };
  onSeeAll?: () => void;
}

export function SectionHeader({
  title,
  icon,
  detail,
  action,
  onSeeAll,
}: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const link: SectionHeaderProps['action'] = onSeeAll
    ? {
        label: t('actions.seeAll'),
        accessibilityLabel: t('actions.seeAllOf', { title }),
        onPress: onSeeAll,
      }
    : action;

  return (
    <Row gap="sm">
      {icon && <Icon icon={icon} tone="accent" size={18} />}
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" isTabular>
          {detail}
        </Text>
      ) : null}
      {link && (
        <Touchable
          aria-label={link.accessibilityLabel ?? link.label}
          onPress={() => link.onPress()}
          style={styles.link}
        >
          {link.icon && <Icon icon={link.icon} tone="accent" size={16} />}
          <Text variant="bodyStrong" tone="accent">
            {link.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    title: { flex: 1 },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      marginVertical: -spacing.md,
    },
  });
