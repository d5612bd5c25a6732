import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export interface FabProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function Fab({ label, onPress }: FabProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { marginBottom: insets.bottom }]}
    >
      <Icon icon={Plus} size={26} color="onAccent" />
    </Touchable>
  );
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    fab: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      width: sizes.fab,
      height: sizes.fab,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 20,
      backgroundColor: colors.accent,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
  });
