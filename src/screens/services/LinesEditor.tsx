import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EstimateLine } from '@domain/estimates';
import { LIMITS } from '@domain/limits';
import { getServiceTerms } from '@domain/services';
import { calculateLineTotal } from '@domain/totals';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { withLine, withService } from './lines.model';
import { LineSheet } from './LineSheet';
import { ServicePickerSheet } from './ServicePickerSheet';

interface LinesEditorProps {
  lines: readonly EstimateLine[];
  onChange: (lines: EstimateLine[]) => void;
  /** The vehicle size that prices added services. Changing it does not reprice `lines`. */
  sizeId: string | null;
  error?: string;
}

/** A section card with the priced lines of an estimate or a job. */
export function LinesEditor({ lines, onChange, sizeId, error }: LinesEditorProps): ReactElement {
  const { t } = useTranslation('services');
  const format = useFormat();
  const { createId } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openLine, setOpenLine] = useState<EstimateLine | null>(null);
  const openService = useRecord('services', openLine?.serviceItemId);
  const otherLines = lines.filter(({ id }) => id !== openLine?.id);
  const isFull = lines.length >= LIMITS.lineCount;

  function openCustomLine(): void {
    setOpenLine({ id: createId(), serviceItemId: null, description: '', qty: 1, unitPrice: '' });
  }

  function closeWithLines(changedLines: EstimateLine[]): void {
    setOpenLine(null);
    onChange(changedLines);
  }

  return (
    <>
      <SectionCard title={t('title')} icon={Sparkles} isDivided>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            variant="plain"
            title={line.description}
            subtitle={t('lines.quantityAndPrice', {
              qty: line.qty,
              price: format.money(line.unitPrice),
            })}
            figure={format.money(calculateLineTotal(line, format.settings.currency))}
            hasChevron
            onPress={() => setOpenLine(line)}
          />
        ))}
        <Stack padding="lg">
          {lines.length === 0 && !error && <Text color="muted">{t('lines.empty')}</Text>}
          {error ? (
            <Text role="alert" variant="secondaryStrong" tone="danger">
              {error}
            </Text>
          ) : null}
          <Row gap="sm">
            <Button
              variant="secondary"
              size="small"
              label={t('add')}
              flex={1}
              isDisabled={isFull}
              onPress={() => setIsPickerOpen(true)}
            />
            <Button
              variant="secondary"
              size="small"
              label={t('lines.addCustom')}
              flex={1}
              isDisabled={isFull}
              onPress={openCustomLine}
            />
          </Row>
        </Stack>
      </SectionCard>
      <ServicePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        sizeId={sizeId}
        onSelect={(service) =>
          onChange(withService(lines, service, { sizeId, newLineId: createId() }))
        }
      />
      {openLine && (
        <LineSheet
          line={openLine}
          listPrice={openService && getServiceTerms(openService, sizeId).price}
          onSave={(line) => closeWithLines(withLine(lines, line))}
          onRemove={otherLines.length < lines.length ? () => closeWithLines(otherLines) : undefined}
          onClose={() => setOpenLine(null)}
        />
      )}
    </>
  );
}
