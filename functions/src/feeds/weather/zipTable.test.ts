import { findZipLocation } from './zipTable';

test('gives the place and coordinates of a ZIP code', () => {
  expect(findZipLocation('10001')).toEqual({
    place: 'New York, NY',
    latitude: 40.7484,
    longitude: -73.9967,
  });
});

test.each([
  ['a leading zero', '02108', 'Boston, MA'],
  ['a PO box', '90209', 'Beverly Hills, CA'],
  ['a recent assignment', '85288', 'Tempe, AZ'],
  ['a Puerto Rico address', '00601', 'Adjuntas, PR'],
  ['a Puerto Rico PO box', '00936', 'San Juan, PR'],
  ['a Virgin Islands address', '00802', 'St Thomas, VI'],
  ['a Guam address', '96910', 'Hagatna, GU'],
  ['an American Samoa address', '96799', 'Pago Pago, AS'],
  ['a Northern Marianas address', '96950', 'Saipan, MP'],
])('finds the ZIP code of %s', (_description, zip, place) => {
  expect(findZipLocation(zip)?.place).toBe(place);
});

test('prefers the Hawaii row of a ZIP code that is also military', () => {
  expect(findZipLocation('96860')?.place).toMatch(/, HI$/);
});

test.each(['00000', '99999', '09012', '34001'])(
  'has no location for the unassigned or military %s',
  (zip) => {
    expect(findZipLocation(zip)).toBeUndefined();
  },
);
