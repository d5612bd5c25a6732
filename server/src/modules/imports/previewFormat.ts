import { pipeline } from 'node:stream/promises';
import { drainBatches } from '../../batches.ts';
import { enableCompression, type ResponseFormat } from '../../http/responseFormats.ts';
import { importPreviewSchema, type ImportPreview } from './schemas.ts';

async function* generatePreviewJson({ rows, ...fields }: ImportPreview): AsyncGenerator<string> {
  yield `${JSON.stringify(fields).slice(0, -1)},"rows":[`;
  for await (const batch of drainBatches(rows)) {
    const isLastBatch = rows.length === 0;
    yield JSON.stringify(batch).slice(1, -1) + (isLastBatch ? '' : ',');
  }
  yield ']}';
}

/** Streams a preview: serializing 5,000 rows at once would block other shops' requests. */
export const previewFormat: ResponseFormat<ImportPreview> = {
  content: { contentType: 'application/json', schema: importPreviewSchema },
  async send(response, preview) {
    await enableCompression(response);
    await pipeline(generatePreviewJson(preview), response.type('json'));
  },
};
