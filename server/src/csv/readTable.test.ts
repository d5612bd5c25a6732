import { describe, expect, it } from 'vitest';
import { readTable } from './readTable.ts';

const format = {
  keyFields: ['name'],
  fields: [
    { field: 'name', heading: 'name', synonyms: ['product'] },
    { field: 'qtyOnHand', heading: 'qty_on_hand', synonyms: [] },
  ],
};

function readText(text) {
  return readTable(Buffer.from(text), format);
}

describe('readTable', () => {
  it('marks a row that is wider than any spreadsheet as having extra cells', async () => {
    const table = await readText(`name\nWax${','.repeat(20_000)}`);

    expect(table.rows).toMatchObject([{ hasExtraCells: true }]);
  });

  it.each([
    ['commas', 'name,qty_on_hand\nWax,2'],
    ['semicolons', 'name;qty_on_hand\nWax;2'],
    ['tabs', 'name\tqty_on_hand\nWax\t2'],
    ['a sep= line', 'sep=;\nname;qty_on_hand\nWax;2'],
    ['a BOM and CRLF', '\uFEFF"name",qty_on_hand\r\nWax,2\r\n'],
    ['CR line endings', 'name,qty_on_hand\rWax,2\r'],
    ['columns in another order', 'qty_on_hand,name\n2,Wax'],
    ['headings in another case and spacing', ' NAME , Qty On Hand\nWax,2'],
    ['a heading wrapped over two lines', 'name,"Qty on\nhand"\nWax,2'],
    ['a synonym', 'Product,qty_on_hand\nWax,2'],
    ['a title that contains a heading', 'Name,Shine Works\n\nname,qty_on_hand\nWax,2'],
    ['a title with a stray quote', 'Pads 5" and up\nname;qty_on_hand\nWax;2'],
    ['empty rows', 'name,qty_on_hand\n,\n\n  \nWax,2\n,'],
    ['numbered empty rows', 'No.,name,qty_on_hand\n1,Wax,2\n2,,'],
    ['a total row', 'name,qty_on_hand\nWax,2\nTotal:,2'],
    ['rules between rows', 'name,qty_on_hand\n-----,---\nWax,2\n```'],
    ['a repeated header', 'name,qty_on_hand\nWax,2\nname,qty_on_hand'],
    ['spaces around quoted cells', 'name, qty_on_hand\n "Wax" , "2" '],
    ['a delimiter after each row', 'name,qty_on_hand\nWax,2,'],
  ])('reads a file with %s', async (_description, text) => {
    const { rows } = await readText(text);

    expect(rows).toMatchObject([{ cells: { name: 'Wax', qtyOnHand: '2' }, hasExtraCells: false }]);
  });

  it.each(['Total Interior', 'Total 360'])('keeps the row of a product named %s', async (name) => {
    expect((await readText(`name,qty_on_hand\n${name},2`)).rows).toHaveLength(1);
  });

  it('keeps an inch mark in an unquoted cell', async () => {
    const { rows } = await readText('name,qty_on_hand\n3" Pad,2\n6" Pad,4');

    expect(rows.map((row) => row.cells.name)).toEqual(['3" Pad', '6" Pad']);
  });

  it('keeps an empty cell between tabs in its column', async () => {
    const { rows } = await readText('qty_on_hand\tname\n\tWax');

    expect(rows[0].cells).toEqual({ name: 'Wax' });
  });

  it('numbers each row by the line on which it starts', async () => {
    const { rows } = await readText('Title\r\n\r\nname,x\r\n"Two\r\nlines",1\r\n\r\nWax,2\r\n');

    expect(rows.map((row) => row.lineNumber)).toEqual([4, 7]);
  });

  it('lists the unknown columns', async () => {
    expect((await readText('Shelf,name,,Supplier\nA,Wax,,B')).ignoredColumns).toEqual([
      'Shelf',
      'Supplier',
    ]);
  });

  it('flags a row that an unquoted delimiter made longer', async () => {
    const { rows } = await readText('name,qty_on_hand\nWax,1,5\nGel,2');

    expect(rows.map((row) => row.hasExtraCells)).toEqual([true, false]);
  });

  it('does not count empty rows toward the row limit', async () => {
    const { rows } = await readText(`name,x\n${'Wax,1\n,\n'.repeat(5000)}`);

    expect(rows).toHaveLength(5000);
  });

  it('refuses a million short blank rows without reading them all', async () => {
    await expect(readText(`name,x,y\n${',\n'.repeat(1_000_000)}`)).rejects.toMatchObject({
      code: 'csv_too_many_rows',
    });
  });

  it.each([
    ['csv_empty', ''],
    ['csv_empty', '\uFEFFname,qty_on_hand\r\n'],
    ['csv_header_missing', 'Wax,2\nGel,3'],
    ['csv_header_missing', 'qty_on_hand\n2'],
    ['csv_duplicate_column', 'name,Name\nWax,Gel'],
    ['csv_is_workbook', 'PK\x03\x04\x14\x00'],
    ['csv_not_utf8', 'n\0a\0m\0e\0'],
  ])('refuses with %s the file %j', async (code, text) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
  });

  it('names the line of a quote that is never closed', async () => {
    await expect(readText('name,x\nWax,1\n"Gel,2\nFoam,3')).rejects.toMatchObject({
      code: 'csv_unclosed_quote',
      extensions: { lineNumber: 3 },
    });
  });
});
