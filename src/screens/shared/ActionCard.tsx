import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useTheme } from '@/theme/useTheme';

interface ActionCardProps {
  row: Omit<ComponentProps<typeof ListRow>, 'variant'>;
  title: string;
  caption: string;
  /** The buttons. They are outside the row, since a button cannot hold another. */
  children: ReactNode;
}

/** A list's card with a row that opens the record, over a strip for acting on it in one tap. */
export function ActionCard({ row, title, caption, children }: ActionCardProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <Card padding="none" gap="none">
      <ListRow {...row} variant="plain" />
      <Divider />
      <Row gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
        <Stack flex={1} gap="none">
          <Text variant="secondaryStrong" color="heading">
            {title}
          </Text>
          <Text variant="secondary">{caption}</Text>
        </Stack>
        {children}
      </Row>
    </Card>
  );
}
