import { describe, expect, it } from 'vitest';
import { writeCsv } from './writeCsv.ts';

async function writeCell(type, value) {
  const csv = await writeCsv([{ heading: 'cell', type, getValue: (item) => item }], [value]);
  return csv.slice('\uFEFFcell\r\n'.length, -'\r\n'.length);
}

describe('writeCsv', () => {
  it('writes a BOM and the headings when there are no items', async () => {
    expect(await writeCsv([{ heading: 'sku', type: 'text', getValue: String }], [])).toBe(
      '\uFEFFsku\r\n',
    );
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1 555 0100', "'+1 555 0100"],
    ['-Acme', "'-Acme"],
    ['@Wash', "'@Wash"],
    ["'=1+1", "''=1+1"],
  ])('escapes the text %s as %s', async (text, expected) => {
    expect(await writeCell('text', text)).toBe(expected);
  });

  it('leaves a negative number unescaped', async () => {
    expect(await writeCell('number', '-3')).toBe('-3');
  });

  it.each(['a,b', 'a;=b', 'a\tb', 'a\nb'])('quotes the text %j', async (text) => {
    expect(await writeCell('text', text)).toBe(`"${text}"`);
  });
});
