import type { ReactElement } from 'react';
import { Text } from '@/components/common/Text';

interface HeadlineAmountProps {
  /** Formatted as money. */
  amount: string;
  isVoid?: boolean;
}

/** What fits a card's width in the largest type on a small phone with large text. */
const MAX_DISPLAY_LENGTH = 11;

/** The main figure of a screen. A long one is smaller, so that it does not break between digits. */
export function HeadlineAmount({ amount, isVoid = false }: HeadlineAmountProps): ReactElement {
  return (
    <Text
      variant={amount.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
      color={isVoid ? 'muted' : 'heading'}
      isTabular
      style={isVoid && { textDecorationLine: 'line-through' }}
    >
      {amount}
    </Text>
  );
}
