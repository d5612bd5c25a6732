export type ImportParams = {
  CsvImport: { kind: 'inventory' | 'clients' };
};
