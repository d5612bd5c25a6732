import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '@/backend/types';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { isProductLow } from './product.view';
import { getStockLevelLayout } from './stockLevel.view';

interface StockLevelBarProps {
  product: Product;
  isLarge?: boolean;
}

interface StockLevelColors {
  available: string;
  reserved: string;
  reorderMark: string;
}

export function useStockLevelColors(product: Product): StockLevelColors {
  const { colors, tones } = useTheme();
  return {
    available: tones[isProductLow(product) ? 'danger' : 'success'].foreground,
    reserved: tones.info.foreground,
    reorderMark: colors.heading,
  };
}

function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** One segment per container. Hidden from screen readers, since its figures are also in text. */
export function StockLevelBar({ product, isLarge = false }: StockLevelBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useStockLevelColors(product);
  const { availableEnd, onHandEnd, reorderMark, containerMarks } = getStockLevelLayout(product);
  return (
    <View aria-hidden>
      <View style={[styles.track, isLarge && styles.largeTrack]}>
        <View style={{ width: toPercent(availableEnd), backgroundColor: colors.available }} />
        <View
          style={{ width: toPercent(onHandEnd - availableEnd), backgroundColor: colors.reserved }}
        />
        {containerMarks.map((mark) => (
          <View key={mark} style={[styles.containerMark, { left: toPercent(mark) }]} />
        ))}
      </View>
      {reorderMark !== null && (
        <View
          style={[
            styles.reorderMark,
            { left: toPercent(reorderMark), backgroundColor: colors.reorderMark },
          ]}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, tones, radii }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      height: 6,
      overflow: 'hidden',
      borderRadius: radii.full,
      backgroundColor: tones.neutral.tint,
    },
    largeTrack: { height: 12 },
    containerMark: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 3,
      marginLeft: -1.5,
      backgroundColor: colors.surface,
    },
    reorderMark: {
      position: 'absolute',
      top: -4,
      bottom: -4,
      width: 5,
      marginLeft: -2.5,
      borderRadius: radii.full,
      borderWidth: 1.5,
      borderColor: colors.surface,
    },
  });
