import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

const stylesByFactory = new WeakMap<object, Map<Theme, Styles>>();

function getStyles<Result extends Styles>(
  createStyles: (theme: Theme) => Result,
  theme: Theme,
): Result {
  const stylesByTheme = stylesByFactory.get(createStyles) ?? new Map<Theme, Styles>();
  const styles = stylesByTheme.get(theme) ?? createStyles(theme);
  stylesByFactory.set(createStyles, stylesByTheme.set(theme, styles));
  // The cache is keyed by `createStyles`, so the entry is that function's result.
  return styles as Result;
}

/** Calls `createStyles`, which must be declared at module level, once per theme. */
export function useStyles<Result extends Styles>(createStyles: (theme: Theme) => Result): Result {
  return getStyles(createStyles, useTheme());
}
