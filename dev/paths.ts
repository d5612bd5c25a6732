import path from 'node:path';

export const rootDirectory = path.resolve(import.meta.dirname, '..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const previewDirectory = path.join(rootDirectory, 'dev');

/** What `npm run dev` keeps between starts: photos, email and the server's secret. */
export const dataDirectory = path.join(previewDirectory, '.data');
