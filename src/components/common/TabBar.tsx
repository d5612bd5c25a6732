import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const tone = isActive ? 'accent' : undefined;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon icon={icon} tone={tone} size={22} />
            </View>
            <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, tones, radii, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
    indicator: {
      width: 52,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    activeIndicator: { backgroundColor: tones.accent.tint },
  });
