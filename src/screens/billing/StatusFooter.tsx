import type { ReactElement, ReactNode } from 'react';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';

/** The last line of a card in the Billing lists. */
export function StatusFooter({ text, pill }: { text: string; pill: ReactNode }): ReactElement {
  return (
    <>
      <Divider />
      <Row>
        <Text variant="secondary" color="body" style={{ flex: 1 }}>
          {text}
        </Text>
        {pill}
      </Row>
    </>
  );
}
