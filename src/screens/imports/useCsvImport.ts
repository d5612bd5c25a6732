import { useState } from 'react';
import type { ImportKind } from '@domain/imports';
import { LIMITS } from '@domain/limits';
import { ApiError } from '@/backend/errors';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import type { PickedFile } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';
import { useServerAction } from '@/hooks/useServerAction';
import { getCodeMessage } from '@/i18n/errorMessages';
import { i18n } from '@/i18n/i18n';
import { getFileErrorMessage } from './importErrors.view';

const IMPORT_TIMEOUT_MS = 120_000;

export type ImportStage = 'sending' | 'checking' | 'saving' | 'syncing';

export interface PreviewedFile {
  fileName: string;
  preview: Schemas['ImportPreview'];
}

export type ImportState =
  | { step: 'start'; refusal?: { fileName: string; message: string } }
  | ({ step: 'preview'; errorMessage?: string } & PreviewedFile)
  | ({ step: 'summary'; summary: Schemas['ImportSummary'] } & PreviewedFile);

export interface CsvImport {
  state: ImportState;
  /** Null unless a file is being previewed or confirmed. */
  stage: ImportStage | null;
  chooseFile: () => Promise<void>;
  confirmPreview: (file: PreviewedFile, shouldApplyFileQty: boolean) => Promise<void>;
}

export function useCsvImport(kind: ImportKind): CsvImport {
  const { files, feedback } = useDevice();
  const { run } = useServerAction();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const [stage, setStage] = useState<ImportStage | null>(null);

  function refuseFile(fileName: string, message: string): void {
    setState({ step: 'start', refusal: { fileName, message } });
  }

  async function previewFile(file: PickedFile): Promise<void> {
    if (file.byteCount > LIMITS.csvBytes) {
      return refuseFile(file.name, getCodeMessage('csv_too_large'));
    }
    const body = await file.readBytes();
    setState({ step: 'start' });
    setStage('sending');
    const result = await run(
      async (api) => {
        setStage('checking');
        const request = createRequest('post', `/${kind}/import`, {
          body,
          headers: { 'Content-Type': 'text/csv' },
          timeoutMs: IMPORT_TIMEOUT_MS,
        });
        return api.send(request);
      },
      (message, error) => refuseFile(file.name, getFileErrorMessage(error) ?? message),
    );
    if (result.isOk) setState({ step: 'preview', fileName: file.name, preview: result.value });
    setStage(null);
  }

  async function chooseFile(): Promise<void> {
    try {
      const result = await files.pickCsvFile();
      if (result.status === 'success') await previewFile(result.value);
    } catch {
      // `previewFile` reports a failed request itself, so the picker or the read has failed.
      showToast(i18n.t('imports:start.unreadable'), 'error');
    }
  }

  async function confirmPreview(
    { fileName, preview }: PreviewedFile,
    shouldApplyFileQty: boolean,
  ): Promise<void> {
    setStage('sending');
    const result = await run(
      async (api) => {
        setStage('saving');
        const request = createRequest('post', `/${kind}/import/{id}/confirm`, {
          params: { id: preview.id },
          body: { shouldApplyFileQty },
          timeoutMs: IMPORT_TIMEOUT_MS,
        });
        const summary = await api.send(request);
        setStage('syncing');
        return summary;
      },
      (errorMessage, error) => {
        const isExpired = error instanceof ApiError && error.status === 404;
        if (isExpired) refuseFile(fileName, i18n.t('imports:preview.expired'));
        else setState({ step: 'preview', fileName, preview, errorMessage });
      },
    );
    if (result.isOk) {
      feedback.playHaptic('success');
      setState({ step: 'summary', fileName, preview, summary: result.value });
    }
    setStage(null);
  }

  return { state, stage, chooseFile, confirmPreview };
}
