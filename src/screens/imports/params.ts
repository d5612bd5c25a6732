import type { ImportKind } from '@domain/imports';

export type ImportParams = {
  CsvImport: { kind: ImportKind };
};
