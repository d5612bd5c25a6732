import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import type { InspectionContent } from '@/sync/mutations/inspections';
import { MarksSection } from './MarksSection';
import { NotesSection } from './NotesSection';
import { VehicleOutline } from './VehicleOutline';

/** The read-only inspection, which looks the same before and after the client signs it. */
export function InspectionRecord({ marks, notes }: InspectionContent): ReactElement {
  return (
    <>
      <Card padding="md">
        <VehicleOutline marks={marks} />
      </Card>
      <MarksSection marks={marks} />
      <NotesSection notes={notes} />
    </>
  );
}
