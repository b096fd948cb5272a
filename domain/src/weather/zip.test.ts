import { zipSchema } from './zip';

test.each(['02108', ' 02108 ', '02108-1234', '02108 1234', '021081234', '02108–1234'])(
  'accepts "%s"',
  (text) => {
    expect(zipSchema.parse(text)).toBe('02108');
  },
);

test.each(['', '1234', '123456', '0210A', '02108-12'])('refuses "%s" with a message', (text) => {
  expect(zipSchema.safeParse(text).error?.issues[0]?.message).toBe('Enter a 5-digit ZIP');
});
