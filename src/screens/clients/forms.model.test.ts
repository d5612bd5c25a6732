import { clientFormSchema, parseClientQuery, toClientFormValues } from './clientForm.model';
import { createVehicleFormSchema, toVehicleFormValues } from './vehicleForm.model';

describe('the client form', () => {
  it('saves blank contact fields as null', () => {
    expect(clientFormSchema.parse(toClientFormValues({ name: ' Dana ' }))).toEqual({
      name: 'Dana',
      phone: null,
      email: null,
      address: null,
      preferences: '',
    });
  });

  it.each([
    ['Dana Reyes', { name: 'Dana Reyes' }],
    ['dana@client.example', { email: 'dana@client.example' }],
    ['(512) 555-0142', { phone: '(512) 555-0142' }],
  ])('starts from the search text "%s"', (query, expectedFields) => {
    expect(parseClientQuery(query)).toEqual(expectedFields);
  });
});

describe('the vehicle form', () => {
  it.each([
    ['1899', 'Enter 1900 or more.'],
    ['2031', undefined],
    ['2032', 'Enter 2031 or less.'],
    ['', undefined],
  ])('answers the year "%s" in 2030 with the error %s', (year, expectedMessage) => {
    const values = { ...toVehicleFormValues(), make: 'Ford', model: 'F-150', year };

    const result = createVehicleFormSchema('2030-06-03').safeParse(values);

    expect(result.error?.issues[0]?.message).toBe(expectedMessage);
  });
});
