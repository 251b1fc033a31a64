import { renderHook } from '@testing-library/react-native';
import { playSuccessHaptic } from '../services/system/haptics.service';
import { useOnTargetHaptic } from './useOnTargetHaptic';

jest.mock('../services/system/haptics.service');
jest.useFakeTimers();

beforeEach(() => playSuccessHaptic.mockClear());

test.each([
  ['each antenna of a pair arrives', [0, 1, 2], 1000, 2],
  ['the first measurement is already on target', [null, 1], 1000, 0],
  ['the antenna leaves the target', [1, 0], 1000, 0],
  ['the value flickers across the tolerance', [0, 1, 0, 1, 0], 100, 0],
])('vibration count when %s', (_name, counts, stepMs, expectedCount) => {
  const { rerender } = renderHook(useOnTargetHaptic, { initialProps: counts[0] });

  for (const count of counts) {
    rerender(count);
    jest.advanceTimersByTime(stepMs);
  }

  expect(playSuccessHaptic).toHaveBeenCalledTimes(expectedCount);
});
