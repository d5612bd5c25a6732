import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { buildProblemReply, buildSyncPage, type FakeReply } from '@test/createTestRuntime';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import type { Schemas } from '@/backend/types';
import { CsvImportScreen } from './CsvImportScreen';

const row = { sublabel: '', changes: [], errors: [] };
const preview: Schemas['ImportPreview'] = {
  id: 'preview-1',
  newCount: 1,
  updateCount: 1,
  errorCount: 0,
  ignoredColumns: [],
  rows: [
    { ...row, lineNumber: 2, status: 'new', label: 'Rim Gel' },
    {
      ...row,
      lineNumber: 3,
      status: 'update',
      label: 'Paste Wax',
      unit: 'oz',
      staleQuantity: { fileQty: '256', qtyOnHand: '216' },
    },
  ],
};

interface ImportOptions {
  byteCount?: number;
  previewReply?: FakeReply;
  confirmReply?: FakeReply;
}

async function renderImport({ byteCount = 9, previewReply, confirmReply }: ImportOptions = {}) {
  const device = createFakeDevice();
  const file = { name: 'stock.csv', byteCount, readBytes: async () => new ArrayBuffer(9) };
  device.files.pickCsvFile = async () => ({ status: 'success', value: file });
  const confirmBodies: unknown[] = [];
  await renderScreen(CsvImportScreen, {
    params: { kind: 'inventory' },
    device,
    fakeApi({ url, data }) {
      if (url === '/sync') return { data: buildSyncPage() };
      if (url === '/inventory/import') return previewReply ?? { data: preview };
      confirmBodies.push(JSON.parse(data));
      return confirmReply;
    },
  });
  return { device, file, confirmBodies };
}

it('says that it needs a connection before a file is chosen', async () => {
  const { device } = await renderImport();

  act(() => device.setConnected(false));

  expect(screen.getByText(/Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

it('refuses a file over 2 MB without uploading it', async () => {
  await renderImport({ byteCount: 2 * 1024 * 1024 + 1 });

  await press('Choose file');

  expect(await screen.findByText(/The file is over 2 MB/)).toBeOnTheScreen();
});

it('says so when the chosen file cannot be read', async () => {
  const { file } = await renderImport();
  file.readBytes = () => Promise.reject(new Error('ENOENT'));

  await press('Choose file');

  expect(await screen.findByText(/^The file could not be opened/)).toBeOnTheScreen();
});

it('names the line of an unclosed quote', async () => {
  const data = { status: 422, code: 'csv_unclosed_quote', lineNumber: 7 };
  await renderImport({ previewReply: { status: 422, data } });

  await press('Choose file');

  expect(await screen.findByText(/^Line 7 opens a quotation mark/)).toBeOnTheScreen();
});

it('filters the rows by status', async () => {
  await renderImport();
  await press('Choose file');

  await press('New, 1', 'radio');

  expect(screen.getByText('Rim Gel')).toBeOnTheScreen();
  expect(screen.queryByText('Paste Wax')).toBeNull();
});

it('sends the choice to use the file’s quantities', async () => {
  const { confirmBodies } = await renderImport();
  await press('Choose file');

  await press('Use the file’s quantities', 'switch');
  await press('Import 2 rows');

  expect(confirmBodies).toEqual([{ shouldApplyFileQty: true }]);
});

it('keeps the preview when confirming fails', async () => {
  await renderImport({ confirmReply: buildProblemReply(500, 'internal_error') });
  await press('Choose file');

  await press('Import 2 rows');

  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
});

it('asks for the file again when the preview has expired', async () => {
  await renderImport({ confirmReply: buildProblemReply(404, 'not_found') });
  await press('Choose file');

  await press('Import 2 rows');

  expect(await screen.findByText(/This preview has expired/)).toBeOnTheScreen();
});
