import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '../../batches.ts';
import { enableCompression, type ResponseFormat } from '../../http/responseFormats.ts';
import { importPreviewSchema, type ImportPreview } from './schemas.ts';

async function* generatePreviewJson({ rows, ...fields }: ImportPreview): AsyncGenerator<string> {
  yield `${JSON.stringify(fields).slice(0, -1)},"rows":[`;
  for (const [index, batch] of splitIntoBatches(rows).entries()) {
    yield (index === 0 ? '' : ',') + JSON.stringify(batch).slice(1, -1);
    await setImmediate();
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
