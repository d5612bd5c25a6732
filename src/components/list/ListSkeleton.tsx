import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={44} height={44} />
            <Stack flex={1} gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="45%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
