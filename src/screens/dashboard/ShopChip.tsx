import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/common/BrandMark';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useMembership } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';

export function ShopChip(): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { name } = useMembership().shop;
  return (
    <Touchable
      aria-label={t('shopSettings', { name })}
      onPress={() => navigation.navigate('Settings')}
      style={styles.chip}
    >
      <BrandMark size={28} />
      <Text
        variant="secondaryStrong"
        color="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      maxWidth: 148,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    name: { flexShrink: 1 },
  });
