import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useMutate } from '@/hooks/useMutate';
import { getInspectionContent, notesFormSchema } from './inspection.model';

export function NotesSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useTranslation('inspections');
  const mutate = useMutate();
  const content = getInspectionContent(job);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(notesFormSchema),
    defaultValues: { notes: content.notes },
  });

  async function saveNotes({ notes }: { notes: string }): Promise<void> {
    if (await mutate('saveInspection', { jobId: job.id, ...content, notes })) onClose();
  }

  return (
    <FormSheet
      title={t(content.notes ? 'notes.edit' : 'notes.add')}
      formState={formState}
      onSave={handleSubmit(saveNotes)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="notes"
        label={t('notes.title')}
        hint={t('notes.prompt')}
        multiline
      />
    </FormSheet>
  );
}
