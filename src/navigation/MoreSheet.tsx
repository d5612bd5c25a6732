import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { Sheet } from '@/components/common/Sheet';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useMembership } from '@/hooks/useMembership';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { getDestinationGroups } from './destinations';
import { useAppNavigation } from './useAppNavigation';

interface MoreSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MoreSheet({ isOpen, onClose }: MoreSheetProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { shop, role } = useMembership();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tabs.More')} subtitle={shop.name}>
      {getDestinationGroups(role).map((group) => (
        <Stack key={group.key} gap="sm">
          <Text variant="label">{t(`groups.${group.key}`)}</Text>
          <View style={styles.grid}>
            {group.destinations.map(({ key, icon, tone, open }) => (
              <Touchable
                key={key}
                aria-label={t(`destinations.${key}`)}
                style={styles.destination}
                onPress={() => {
                  onClose();
                  open(navigation);
                }}
              >
                <IconTile icon={icon} tone={tone} size={32} />
                <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
                  {t(`destinations.${key}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        </Stack>
      ))}
    </Sheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    destination: {
      flexBasis: '45%',
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    label: { flex: 1 },
  });
