import { buildClient, buildVehicle } from '@test/records';
import { createClientEntries, createClientIndex } from './clientList.model';

const amy = buildClient({ name: 'amy Chen' });
const entries = createClientEntries(
  [
    buildClient({ name: 'Zoë Nowak', phone: '(512) 555-0142', email: 'zoe-n@client.example' }),
    buildClient({ name: 'Łukasz Wójcik', phone: '+44 7700 900123' }),
    amy,
    buildClient({ name: 'Marcus Bell' }),
  ],
  [buildVehicle({ clientId: amy.id, make: 'Ford', model: 'F-150', plate: 'KLM 4821' })],
);

function searchNames(query: string) {
  return createClientIndex(entries)
    .search(query)
    .map(({ client }) => client.name);
}

it('orders clients by name without regard to case or accents', () => {
  expect(searchNames('')).toEqual(['amy Chen', 'Łukasz Wójcik', 'Marcus Bell', 'Zoë Nowak']);
});

it.each([
  ['zoe', 'Zoë Nowak'],
  ['lukasz', 'Łukasz Wójcik'],
  ['zoe-n@client', 'Zoë Nowak'],
  ['5125550142', 'Zoë Nowak'],
  ['512.555.0142', 'Zoë Nowak'],
  ['+1 512 555 0142', 'Zoë Nowak'],
  ['0142', 'Zoë Nowak'],
  ['07700 900123', 'Łukasz Wójcik'],
  ['klm4821', 'amy Chen'],
  ['KLM-4821', 'amy Chen'],
  ['klm 4821', 'amy Chen'],
  ['f150', 'amy Chen'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('finds nobody by a phone number with one wrong digit', () => {
  expect(searchNames('512 555 0143')).toEqual([]);
});
