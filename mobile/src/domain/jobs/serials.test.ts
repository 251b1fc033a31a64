import { serialSchema } from '@boresight/shared/equipment';
import fc from 'fast-check';
import { createSerialsSchema } from './serials';

test('a valid serial is trimmed and upper-cased', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{8,20}$/), (serial) => {
      expect(serialSchema.parse(` ${serial.toLowerCase()}\n`)).toBe(serial);
    }),
  );
});

test.each(['', 'ab12', 'UT12345', 'U'.repeat(21), 'UT1234 5678', 'UT-12345678', 'UT12345ß'])(
  'rejects "%s"',
  (text) => {
    expect(serialSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['none', 'UT00000002', null],
  ['optional', ' ', null],
  ['optional', 'ut00000002', 'UT00000002'],
  ['required', '', undefined],
  ['required', 'ut00000001', undefined],
])('with rule %s, the second serial "%s" parses to %s', (rule, secondSerial, expected) => {
  const result = createSerialsSchema(rule).safeParse({
    terminalSerial: 'UT00000001',
    secondSerial,
  });
  expect(result.data?.secondSerial).toBe(expected);
});
