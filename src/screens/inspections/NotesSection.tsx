import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import type { SectionHeaderProps } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';

interface NotesSectionProps {
  notes: string;
  /** Without it the notes are read-only, and hidden when empty. */
  action?: SectionHeaderProps['action'];
}

export function NotesSection({ notes, action }: NotesSectionProps): ReactElement | null {
  const { t } = useTranslation('inspections');
  if (!notes && !action) return null;
  return (
    <SectionCard title={t('notes.title')} icon={NotebookPen} action={action}>
      <Text color={notes ? 'heading' : 'muted'}>{notes || t('notes.prompt')}</Text>
    </SectionCard>
  );
}
