import { matchesShopName } from './deletion.model';

it.each([
  ["Dana's Detail", true],
  [' dana’s detail ', true],
  ['Dana', false],
  ['', false],
])('matches %j to the name "Dana\'s Detail": %s', (typedName, expectedMatch) => {
  expect(matchesShopName(typedName, "Dana's Detail")).toBe(expectedMatch);
});
