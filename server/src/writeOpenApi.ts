import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from './http/openApi.ts';
import { routes } from './routes.ts';

const document = createOpenApiDocument(routes);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
