import type { LteVerdict } from '../../types/alignment.types';
import type { StateAppearance } from '../../types/theme.types';

export const LTE_APPEARANCES: Record<LteVerdict, StateAppearance> = {
  clear: { label: 'Clear', tone: 'good', icon: 'check-circle' },
  detected: { label: 'Detected', tone: 'caution', icon: 'alert-triangle' },
  notMeasured: { label: 'Not measured', tone: 'neutral', icon: 'help-circle' },
};

export function getLteVerdict(lteInterference: boolean | null): LteVerdict {
  if (lteInterference === null) {
    return 'notMeasured';
  }
  return lteInterference ? 'detected' : 'clear';
}
