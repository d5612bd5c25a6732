import type { ReactElement } from 'react';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { ImportSummary } from './ImportSummary';
import { useCsvImport } from './useCsvImport';

export function CsvImportScreen(): ReactElement {
  const { kind } = useRouteParams<'CsvImport'>();
  const { state, stage, chooseFile, confirmPreview } = useCsvImport(kind);
  switch (state.step) {
    case 'start':
      return (
        <ImportStart kind={kind} stage={stage} refusal={state.refusal} onChooseFile={chooseFile} />
      );
    case 'preview':
      return (
        <ImportPreview
          {...state}
          stage={stage}
          onChooseFile={chooseFile}
          onConfirm={(shouldApplyFileQty) => confirmPreview(state, shouldApplyFileQty)}
        />
      );
    case 'summary':
      return <ImportSummary {...state} kind={kind} />;
  }
}
