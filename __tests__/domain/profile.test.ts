import { getInitials } from '../../src/domain/profile';

test.each([
  ['Anna Sokolova', 'AS'],
  ['соколова анна петровна', 'СА'],
  ['🌸 (Masha)', 'M'],
  ['', ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
