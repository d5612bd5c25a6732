import { createContext, useContext } from 'react';
import type { Formatter } from './formatter';

export const FormatContext = createContext<Formatter | null>(null);

export function useFormat(): Formatter {
  const formatter = useContext(FormatContext);
  if (!formatter) throw new Error('useFormat was called outside UiProvider.');
  return formatter;
}
