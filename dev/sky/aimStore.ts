import { normalizeDegrees } from '@boresight/mobile/src/domain/angles';
import type { SkyDirection } from '@boresight/mobile/src/types/sweep.types';
import { clamp } from 'es-toolkit';
import { create } from 'zustand';

interface AimState extends SkyDirection {
  /** The simulated phone lies flat unless the sky view is open. */
  isRaised: boolean;
}

export const INITIAL_AIM: SkyDirection = { azimuthDeg: 0.5, elevationDeg: 32 };

export const useAimStore = create<AimState>(() => ({ ...INITIAL_AIM, isRaised: false }));

export function moveAim(rightDeg: number, upDeg: number): void {
  useAimStore.setState(({ azimuthDeg, elevationDeg }) => ({
    azimuthDeg: normalizeDegrees(azimuthDeg + rightDeg),
    elevationDeg: clamp(elevationDeg + upDeg, -20, 89),
  }));
}
