import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Shares the width of a `Row align="flex-start"` with its siblings. */
  flex?: number;
}

export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  isDisabled?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  flex,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack flex={flex} style={{ gap: 6 }}>
      <Row gap="sm" justify="space-between">
        <Text variant="secondaryStrong">{label}</Text>
        {isOptional && (
          <Text variant="secondary" numberOfLines={1}>
            {t('field.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondaryStrong" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Stack>
  );
}
