import assert from 'node:assert';
import { getErrorMessage } from '@/i18n/errorMessages';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: async () => ({ size: 4 }),
  unlink: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { downloadFile, readFile, unlink } = jest.requireMock('@dr.pogodin/react-native-fs');
const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const Share = jest.requireMock('react-native-share');

beforeEach(() => jest.resetAllMocks());

describe('pickCsvFile', () => {
  async function readPickedBytes() {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'My stock.csv', uri: 'file:///cache/My%20stock.csv' }],
    });
    readFile.mockResolvedValue('77u/6Q==');
    const result = await files.pickCsvFile();
    assert(result.status === 'success');
    return [...new Uint8Array(await result.value.readBytes())];
  }

  it('returns the bytes without decoding them', async () => {
    expect(await readPickedBytes()).toEqual([0xef, 0xbb, 0xbf, 0xe9]);
  });

  it('converts the URI to a path', async () => {
    await readPickedBytes();

    expect(readFile).toHaveBeenCalledWith('/cache/My stock.csv', 'base64');
  });

  it('reports a cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickCsvFile()).toEqual({ status: 'cancelled' });
  });

  it('throws when the picker fails', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Copy failed'));

    await expect(files.pickCsvFile()).rejects.toThrow('Copy failed');
  });
});

describe('shareDownload', () => {
  const apiHeaders = { 'X-Server-Time': '2026-06-01T12:00:00.000Z' };

  function mockResponse(response) {
    downloadFile.mockReturnValue({ promise: Promise.resolve(response) });
  }

  function mockRefusal(status, code) {
    mockResponse({
      statusCode: status,
      headers: apiHeaders,
      body: JSON.stringify({ status, code }),
    });
  }

  beforeEach(() => mockResponse({ statusCode: 200, headers: apiHeaders }));

  function shareDownload({ name = 'inventory.csv' } = {}) {
    return files.shareDownload({ name, mimeType: 'text/csv' }, 'https://api.test/export', {
      Authorization: 'Bearer token',
    });
  }

  it('downloads with the headers, to a name without path characters', async () => {
    await shareDownload({ name: '../Invoice #12.csv' });

    expect(downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fromUrl: 'https://api.test/export',
        toFile: '/cache/shared/..-Invoice-12.csv',
        headers: { Authorization: 'Bearer token' },
      }),
    );
  });

  it('opens a share sheet that the user can cancel without an error', async () => {
    await shareDownload();

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/inventory.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the previous download', async () => {
    await shareDownload();

    expect(unlink).toHaveBeenCalledWith('/cache/shared');
  });

  it.each([
    [401, 'unauthenticated', 'Your session has ended. Sign in again.'],
    [403, 'forbidden', 'Your role does not allow this.'],
  ])('gives the cause of a %i refusal', async (status, code, expected) => {
    mockRefusal(status, code);

    expect(await shareDownload().catch(getErrorMessage)).toBe(expected);
  });

  it.each([
    ['fails', () => ({ promise: Promise.reject(new Error('Unable to resolve host')) })],
    ['is interrupted on iOS', ({ resumable }) => ({ promise: new Promise(() => resumable()) })],
  ])('reports a lost connection when the download %s', async (_, startDownload) => {
    downloadFile.mockImplementation(startDownload);

    expect(await shareDownload().catch(getErrorMessage)).toBe(
      'No connection. Try again when you have signal.',
    );
  });

  it('does not share the page of a captive portal', async () => {
    mockResponse({ statusCode: 200, headers: { 'Content-Type': 'text/html' } });

    await expect(shareDownload()).rejects.toMatchObject({ name: 'ConnectionError' });
    expect(Share.open).not.toHaveBeenCalled();
  });
});

it('shares text in a sheet that the user can cancel without an error', async () => {
  await files.shareText('2 x Wheel cleaner');

  expect(Share.open).toHaveBeenCalledWith({ message: '2 x Wheel cleaner', failOnCancel: false });
});
