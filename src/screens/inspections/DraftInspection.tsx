import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INSPECTION_LIMITS, type DamageMark } from '@domain/inspections';
import type { Point } from '@domain/vehicleAreas';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { joinDetails } from '@/i18n/joinDetails';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { findMarkAt, getInspectionContent } from './inspection.model';
import { MarkSheet, type MarkTarget } from './MarkSheet';
import { MarksSection } from './MarksSection';
import { NotesSection } from './NotesSection';
import { NotesSheet } from './NotesSheet';
import { VehicleOutline } from './VehicleOutline';

/** Each sheet saves the draft when it closes, so this screen never holds unsaved input. */
export function DraftInspection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['inspections', 'common']);
  const navigation = useAppNavigation();
  const { feedback } = useDevice();
  const [markTarget, setMarkTarget] = useState<MarkTarget | null>(null);
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const { marks, notes } = getInspectionContent(job);

  function editMark(mark: DamageMark): void {
    setMarkTarget({ mark, point: mark });
  }

  function addMark(point: Point | null): void {
    const max = INSPECTION_LIMITS.markCount;
    if (marks.length < max) setMarkTarget({ mark: null, point });
    else showToast(t('marks.limit', { max }), 'info');
  }

  function handleOutlinePress(point: Point): void {
    feedback.playHaptic('selection');
    const mark = findMarkAt(marks, point);
    if (mark) editMark(mark);
    else addMark(point);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails([getVehicleTitle(job.vehicle), job.client.name])}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={Signature}
          label={t('sign.start')}
          onPress={() => navigation.navigate('InspectionSign', { jobId: job.id })}
        />
      }
    >
      <Card padding="md" gap="none">
        <VehicleOutline marks={marks} onPressPoint={handleOutlinePress} />
        <Text variant="secondary" align="center">
          {t('outline.hint')}
        </Text>
      </Card>
      <MarksSection
        marks={marks}
        onPressMark={editMark}
        action={{
          label: t('common:actions.add'),
          accessibilityLabel: t('marks.add'),
          icon: Plus,
          onPress: () => addMark(null),
        }}
      />
      <NotesSection
        notes={notes}
        action={{
          label: t(notes ? 'common:actions.edit' : 'common:actions.add'),
          accessibilityLabel: t(notes ? 'notes.edit' : 'notes.add'),
          icon: notes ? Pencil : Plus,
          onPress: () => setIsEditingNotes(true),
        }}
      />
      {markTarget && <MarkSheet job={job} {...markTarget} onClose={() => setMarkTarget(null)} />}
      {isEditingNotes && <NotesSheet job={job} onClose={() => setIsEditingNotes(false)} />}
    </Screen>
  );
}
