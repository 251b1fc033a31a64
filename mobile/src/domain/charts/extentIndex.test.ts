import fc from 'fast-check';
import { runToCompletion } from '../incrementalTask';
import { buildExtentIndex, queryExtent } from './extentIndex';

test('a query equals a scan of the same values', () => {
  const value = fc.oneof(fc.integer(), fc.constant(NaN));
  const values = fc.array(value, { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(values, fc.nat(200), fc.nat(200), (samples, startIndex, omittedCount) => {
      const endIndex = Math.max(samples.length - omittedCount, 0);
      const expected = samples.slice(startIndex, endIndex).filter(Number.isFinite);
      expect(queryExtent(runToCompletion(buildExtentIndex(samples)), startIndex, endIndex)).toEqual(
        {
          min: Math.min(...expected),
          max: Math.max(...expected),
        },
      );
    }),
  );
});
