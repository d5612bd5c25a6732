import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAMAGE_KIND_LABELS, DAMAGE_KINDS, type DamageMark } from '@domain/inspections';
import { getAreaAt, VEHICLE_AREA_LABELS, VEHICLE_AREAS, type Point } from '@domain/vehicleAreas';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { ChipRow } from '@/components/common/ChipRow';
import { useConfirm } from '@/components/common/useConfirm';
import { Field } from '@/components/forms/Field';
import { FormSheet } from '@/components/forms/FormSheet';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import {
  getInspectionContent,
  getMarkPosition,
  markFormSchema,
  upsertMark,
  type MarkFormValues,
} from './inspection.model';
import { MarkPhotosField } from './MarkPhotosField';

export interface MarkTarget {
  /** Null for a new mark. */
  mark: DamageMark | null;
  /** Null when the user chooses the area from a list instead of tapping the outline. */
  point: Point | null;
}

interface MarkSheetProps extends MarkTarget {
  job: Job;
  onClose: () => void;
}

const KIND_OPTIONS = DAMAGE_KINDS.map((value) => ({ value, label: DAMAGE_KIND_LABELS[value] }));
const AREA_OPTIONS = VEHICLE_AREAS.map((value) => ({ value, label: VEHICLE_AREA_LABELS[value] }));

export function MarkSheet({ job, mark, point, onClose }: MarkSheetProps): ReactElement {
  const { t } = useTranslation(['inspections', 'common']);
  const { createId } = useDevice();
  const confirm = useConfirm();
  const mutate = useMutate();
  const { marks, notes } = getInspectionContent(job);
  const otherMarks = marks.filter(({ id }) => id !== mark?.id);
  const { control, handleSubmit, formState } = useForm<MarkFormValues>({
    resolver: zodResolver(markFormSchema),
    defaultValues: {
      kind: mark?.kind ?? 'scratch',
      area: point ? getAreaAt(point) : undefined,
      note: mark?.note ?? '',
      photoKeys: mark?.photoKeys ?? [],
    },
  });

  async function saveMarks(newMarks: DamageMark[]): Promise<void> {
    if (await mutate('saveInspection', { jobId: job.id, marks: newMarks, notes })) onClose();
  }

  async function saveMark({ area, ...fields }: MarkFormValues): Promise<void> {
    const newPhotoKeys = fields.photoKeys.filter((key) => !mark?.photoKeys.includes(key));
    for (const id of newPhotoKeys) {
      if (!(await mutate('addJobPhoto', { id, jobId: job.id, kind: 'damage' }))) return;
    }
    const position = getMarkPosition(area, point, otherMarks);
    await saveMarks(upsertMark(marks, { id: mark?.id ?? createId(), ...position, ...fields }));
  }

  async function removeMark(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('marks.removeTitle'),
      message: t('marks.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveMarks(otherMarks);
  }

  return (
    <FormSheet
      title={t(mark ? 'marks.edit' : 'marks.add')}
      formState={formState}
      onSave={handleSubmit(saveMark)}
      onClose={onClose}
    >
      <SelectField control={control} name="area" label={t('marks.area')} options={AREA_OPTIONS} />
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <Field label={t('marks.kind')}>
            <ChipRow
              label={t('marks.kind')}
              options={KIND_OPTIONS}
              value={value}
              onChange={onChange}
              wrap
            />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="note"
        label={t('marks.note')}
        placeholder={t('marks.notePlaceholder')}
        isOptional
      />
      <Controller
        control={control}
        name="photoKeys"
        render={({ field }) => (
          <MarkPhotosField photoKeys={field.value} onChange={field.onChange} />
        )}
      />
      {mark && <Button variant="danger" label={t('marks.remove')} onPress={removeMark} />}
    </FormSheet>
  );
}
