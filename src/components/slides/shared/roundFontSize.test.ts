import { PixelRatio, Platform } from 'react-native';

import { roundFontSize } from './roundFontSize';

afterEach(() => jest.restoreAllMocks());

test.each([
  { fontSize: 11, pixelRatio: 2.625, expectedPixels: 28 },
  { fontSize: 12.1, pixelRatio: 2, expectedPixels: 24 },
  { fontSize: 12, pixelRatio: 2, expectedPixels: 24 },
])(
  'Android draws $fontSize dp at ratio $pixelRatio in $expectedPixels px',
  ({ fontSize, pixelRatio, expectedPixels }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    expect(Math.ceil(roundFontSize(fontSize) * pixelRatio)).toBe(expectedPixels);
  },
);

test('iOS keeps a fractional size', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(roundFontSize(12.1)).toBe(12.1);
});
