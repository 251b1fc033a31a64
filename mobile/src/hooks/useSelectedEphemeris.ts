import type { ButtonProps } from '../components/base/Button';
import { pickEphemerisFile, useEphemerisFiles } from '../store/commissioning/ephemerisFileStore';
import type { EphemerisFile } from '../types/ephemeris.types';
import { useAsyncAction } from './useAsyncAction';
import { useCurrentTime } from './useCurrentTime';

const AGE_REFRESH_INTERVAL_MS = 60_000;

interface SelectedEphemeris {
  file: EphemerisFile | undefined;
  /** The time against which the file's age is shown. */
  nowMs: number;
  pickAction: ButtonProps;
}

export function useSelectedEphemeris(): SelectedEphemeris {
  const [file] = useEphemerisFiles();
  const nowMs = useCurrentTime(AGE_REFRESH_INTERVAL_MS);
  const [onPress, isBusy] = useAsyncAction(pickEphemerisFile, 'This file cannot be used');
  return { file, nowMs, pickAction: { label: 'Choose a file', icon: 'folder', onPress, isBusy } };
}
