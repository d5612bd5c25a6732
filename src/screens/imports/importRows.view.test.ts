import { createFormatter } from '@/i18n/formatter';
import { getRowView, selectRows, selectSkippedRows, type ImportRow } from './importRows.view';

const context = {
  format: createFormatter({
    locale: 'en-US',
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'UTC',
    uses24HourClock: false,
  }),
  vehicleSizes: [{ id: 'suv', name: 'SUV' }],
  shouldApplyFileQty: false,
};

function buildRow(fields: Partial<ImportRow>): ImportRow {
  const row = { lineNumber: 2, label: 'Wax', sublabel: 'W-1', changes: [], errors: [] };
  return { ...row, status: 'update', unit: 'oz', ...fields };
}

it('shows each side of a unit change in its own unit', () => {
  const changes: ImportRow['changes'] = [
    { field: 'containerSize', oldValue: '16', newValue: '500' },
    { field: 'unit', oldValue: 'oz', newValue: 'ml' },
  ];

  expect(getRowView(buildRow({ unit: 'ml', changes }), context).changes[0]).toEqual({
    label: 'Container size',
    oldText: '16 oz',
    newText: '500 ml',
  });
});

it('shows a change of cost that is under a cent', () => {
  const row = buildRow({
    changes: [{ field: 'costPerContainer', oldValue: '9', newValue: '9.004' }],
  });

  expect(getRowView(row, context).changes).toMatchObject([
    { oldText: '$9.00', newText: '$9.0040' },
  ]);
});

it('explains a quantity that is kept', () => {
  const row = buildRow({ staleQuantity: { fileQty: '256', qtyOnHand: '216' } });

  expect(getRowView(row, context).staleNotice).toBe(
    'Stock stays at 216 oz. The file’s 256 oz is from before it last moved.',
  );
});

it('offers both readings of an ambiguous number', () => {
  const row = buildRow({
    status: 'error',
    errors: [{ code: 'ambiguous_number', field: 'containerSize', value: '7,040', message: '' }],
  });

  expect(getRowView(row, context).errors).toEqual([
    'Container size “7,040” could be thousands or decimals. Write 7040 or 7.0400.',
  ]);
});

it('lists errors first and unchanged rows last', () => {
  const rows = [
    buildRow({ lineNumber: 2 }),
    buildRow({ lineNumber: 3, status: 'new' }),
    buildRow({ lineNumber: 4, changes: [{ field: 'name', oldValue: 'Wx', newValue: 'Wax' }] }),
    buildRow({ lineNumber: 5, status: 'error' }),
  ];

  expect(selectRows(rows, 'all').map((row) => row.lineNumber)).toEqual([5, 4, 3, 2]);
});

it('lists a row as skipped when the shop changed after the preview', () => {
  const rows = [buildRow({ lineNumber: 2 }), buildRow({ lineNumber: 3 })];

  expect(selectSkippedRows(rows, [3])).toMatchObject([
    { lineNumber: 3, status: 'error', errors: [{ code: 'record_changed' }] },
  ]);
});
