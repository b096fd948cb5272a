import fc from 'fast-check';

import { measureText } from '../text/measureText';
import { fitMessage, MESSAGE_FONT } from './fitMessage';

const TV_BOX = { width: 1744, height: 872 };

test('one word spans the width on one line', () => {
  const { fontSize, lines } = fitMessage('Welcome', TV_BOX);

  expect(lines).toEqual(['Welcome']);
  expect(measureText('Welcome', MESSAGE_FONT) * fontSize).toBeGreaterThan(TV_BOX.width * 0.98);
});

test('keeps line breaks', () => {
  expect(fitMessage('One\n\nTwo', TV_BOX).lines).toEqual(['One', '', 'Two']);
});

test('breaks a string with no spaces across lines', () => {
  const { lines } = fitMessage('W'.repeat(280), TV_BOX);

  expect(lines.length).toBeGreaterThan(3);
  expect(lines.join('')).toBe('W'.repeat(280));
});

test('never splits a joined emoji', () => {
  const family = '👨‍👩‍👧';
  const { lines } = fitMessage(family.repeat(35), TV_BOX);

  expect(lines.map((line) => line.replaceAll(family, ''))).toEqual(lines.map(() => ''));
});

test('any message fits its box', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'W', 'i', ' ', '\n', 'é', '🎉'),
    minLength: 1,
    maxLength: 140,
    size: 'max',
  });
  fc.assert(
    fc.property(text, (message) => {
      const { fontSize, lines } = fitMessage(message, TV_BOX);
      const width = Math.max(...lines.map((line) => measureText(line, MESSAGE_FONT))) * fontSize;
      expect(width).toBeLessThanOrEqual(TV_BOX.width);
      expect(lines.length * fontSize * 1.3).toBeLessThanOrEqual(TV_BOX.height);
    }),
    { seed: 1, numRuns: 50 },
  );
});
