import { formatBearing } from './coordinates';

test('a bearing never prints as 360', () => {
  expect(formatBearing(359.96)).toBe('0.0°');
});
