import {
  allowBlank,
  createOptionalTextSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
} from './textSchemas';

it('trims a name', () => {
  expect(nameSchema.parse('  Dana ')).toBe('Dana');
});

it('turns blank optional text into null', () => {
  expect(createOptionalTextSchema().parse('  ')).toBeNull();
});

it('lowercases an email address', () => {
  expect(emailSchema.parse('Dana@Example.com ')).toBe('dana@example.com');
});

it.each([
  ['a blank name', nameSchema, ' ', 'This is required.'],
  ['a long name', nameSchema, 'a'.repeat(81), 'Use 80 characters or fewer.'],
  [
    'a malformed optional email',
    allowBlank(emailSchema),
    'dana@',
    'Enter an email address like name@example.com.',
  ],
  [
    'a phone number with no digits',
    phoneSchema,
    'call me',
    'Enter a phone number like 555 010 0199.',
  ],
])('refuses %s', (_title, schema, text, expected) => {
  expect(schema.safeParse(text).error.issues[0].message).toBe(expected);
});
