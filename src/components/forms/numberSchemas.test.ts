import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  dilutionSchema,
} from './numberSchemas';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('createDecimalSchema', () => {
  it.each([
    [' 12.50 ', '12.5'],
    ['12,5', '12.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['0,125', '0.125'],
    ['1.234', '1.234'],
    ['$1,234.50', '1234.5'],
    ['1.234,50 €', '1234.5'],
    ['1 234,5', '1234.5'],
    ['1,234,567', '1234567'],
  ])('parses %p as %s', (text, expected) => {
    expect(createDecimalSchema().parse(text)).toBe(expected);
  });

  it.each([
    ['', 'This is required.'],
    ['1,234', 'The comma could mean thousands or decimals. Enter 1234 or 1.234.'],
    ['1e3', 'Enter a number like 12.5.'],
    ['1.2.3', 'Enter a number like 12.5.'],
    ['1 2', 'Enter a number like 12.5.'],
    ['-1', 'Enter 0 or more.'],
    ['1000000000', 'Enter 999999999 or less.'],
    ['0.0000001', 'Use at most 6 decimal places.'],
  ])('refuses %p with "%s"', (text, expected) => {
    expect(getErrorMessage(createDecimalSchema(), text)).toBe(expected);
  });

  it('refuses 0 when the value must be positive', () => {
    expect(getErrorMessage(createDecimalSchema({ isPositive: true }), '0')).toBe(
      'Enter more than 0.',
    );
  });
});

it('refuses money that is finer than the minor unit', () => {
  expect(getErrorMessage(createMoneySchema('USD'), '1.005')).toBe('Use at most 2 decimal places.');
});

it('parses an integer to a number', () => {
  expect(createIntegerSchema().parse('90')).toBe(90);
});

it('refuses a fraction as an integer', () => {
  expect(getErrorMessage(createIntegerSchema(), '1.5')).toBe('Enter a whole number.');
});

describe('dilutionSchema', () => {
  it.each(['10', '1:10', '10:1', '1 : 10'])('parses %p as 10', (text) => {
    expect(dilutionSchema.parse(text)).toBe('10');
  });

  it.each(['2:3', '1:', '1:10:1'])('refuses %p', (text) => {
    expect(getErrorMessage(dilutionSchema, text)).toBe('Enter a ratio like 1:10, or 0 for neat.');
  });
});
