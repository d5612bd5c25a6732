import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/theme/tones';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  tone?: Tone;
  /** `total` emphasises the row; `stacked` puts long text under its label. */
  variant?: 'inline' | 'total' | 'stacked';
}

/** A value up to this length, such as an amount, stays on one line and the label wraps instead. */
const MAX_UNWRAPPED_LENGTH = 16;

export function DetailRow({
  label,
  value,
  tone,
  variant = 'inline',
}: DetailRowProps): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  if (variant === 'stacked') {
    return (
      <Stack gap="xs">
        <Text variant="secondary">{label}</Text>
        {isText ? (
          <Text color="heading" tone={tone}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Stack>
    );
  }

  const isTotal = variant === 'total';
  const isShort = isText && String(value).length <= MAX_UNWRAPPED_LENGTH;
  return (
    <Row align={isText ? 'baseline' : 'center'} justify="space-between" gap="lg">
      <Text
        variant={isTotal ? 'rowTitle' : 'body'}
        color={isTotal ? 'heading' : 'muted'}
        style={!isShort && { flexShrink: 0, maxWidth: '60%' }}
      >
        {label}
      </Text>
      {isText ? (
        <Text
          variant={isTotal ? 'figure' : 'body'}
          color="heading"
          tone={tone}
          align="right"
          isTabular
          style={isShort && { flexShrink: 0 }}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}
