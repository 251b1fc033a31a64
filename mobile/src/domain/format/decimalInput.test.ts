import fc from 'fast-check';
import { parseDecimalInput } from './decimalInput';
import { formatNumber } from './units';

test('reads back a displayed number, with a decimal point or comma', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -3600, max: 3600 }),
      fc.constantFrom('.', ','),
      (tenths, separator) => {
        const text = formatNumber(tenths / 10).replace('.', separator);
        expect(parseDecimalInput(` ${text} `)).toBe(tenths / 10);
      },
    ),
  );
});

test.each(['', '-', '1,2,3', '1.2.3', '1e3', '0x10', 'Infinity', '12 5'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);
