import { createSearch } from './search';

const search = createSearch(
  ["St. John's Red Storm", 'San José State', 'Bodø/Glimt', 'Arkansas', 'Kansas', 'Texas A&M'],
  (name) => name,
);

test.each([
  ['  SAN jose ', 'San José State'],
  ['st johns', "St. John's Red Storm"],
  ['john’s', "St. John's Red Storm"],
  ['bodo-glimt', 'Bodø/Glimt'],
  ['texas a&m', 'Texas A&M'],
])('"%s" finds %s', (query, expected) => {
  expect(search(query)).toEqual([expected]);
});

test('a match at the start of a word comes first', () => {
  expect(search('kansas')).toEqual(['Kansas', 'Arkansas']);
});

test('an empty query matches everything', () => {
  expect(search('')).toHaveLength(6);
});
