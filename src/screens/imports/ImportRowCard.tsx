import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ImportRowStatus } from '@domain/imports';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { StatusPill } from '@/components/common/StatusPill';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import { STATUS_TONES } from '@/theme/statusTones';
import { getRowView, type ChangeView, type ImportRow } from './importRows.view';

const ICONS: Record<ImportRowStatus, LucideIcon> = {
  new: Plus,
  update: Pencil,
  error: CircleAlert,
};

function ChangeLine({ label, oldText, newText }: ChangeView): ReactElement {
  return (
    <Row align="flex-start" accessible>
      <Text variant="secondary">{label}</Text>
      <Text variant="secondary" align="right" isTabular numberOfLines={4} style={{ flex: 1 }}>
        {oldText === null ? null : `${oldText} → `}
        <Text variant="secondaryStrong" color="heading" isTabular>
          {newText}
        </Text>
      </Text>
    </Row>
  );
}

interface ImportRowCardProps {
  row: ImportRow;
  shouldApplyFileQty?: boolean;
}

export function ImportRowCard({
  row,
  shouldApplyFileQty = false,
}: ImportRowCardProps): ReactElement {
  const format = useFormat();
  const { vehicleSizes } = useMembership().shop;
  const view = getRowView(row, { format, vehicleSizes, shouldApplyFileQty });
  const { changes, errors, staleNotice } = view;
  const isUnchanged = row.status === 'update' && changes.length === 0;
  const hasDetails = changes.length > 0 || errors.length > 0 || staleNotice !== null;
  const details = (
    <>
      <Divider />
      <Stack gap="xs">
        {changes.map((change) => (
          <ChangeLine key={change.label} {...change} />
        ))}
        {errors.map((error) => (
          <Text key={error} variant="secondaryStrong" tone="danger">
            {error}
          </Text>
        ))}
        {staleNotice && (
          <Text variant="secondaryStrong" tone="warning">
            {staleNotice}
          </Text>
        )}
      </Stack>
    </>
  );
  return (
    <ListRow
      icon={isUnchanged ? Check : ICONS[row.status]}
      tone={isUnchanged ? 'neutral' : STATUS_TONES[row.status]}
      title={view.title}
      subtitle={view.subtitle}
      pill={<StatusPill status={row.status} />}
      footer={hasDetails && details}
    />
  );
}
