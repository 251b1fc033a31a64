import { useRef, useState } from 'react';
import { getSkyDirection, type DeviceAxes } from '../domain/orientation/deviceOrientation';
import { EMPTY_SKYLINE, extendTrace } from '../domain/orientation/skylineTrace';
import { playTickHaptic } from '../services/system/haptics.service';
import { watchDeviceAxes } from '../services/system/orientation.service';
import type { Skyline } from '../types/blockage.types';
import type { SkyDirection } from '../types/sweep.types';
import { useSensor } from './useSensor';

const TICK_INTERVAL_DEG = 5;

export interface SkylineTracer {
  isUnavailable: boolean;
  /** Where the rear camera points, by the compass. */
  aim: SkyDirection | null;
  /** The stroke being traced, updated at each tick. */
  activeStroke: Skyline | null;
  startStroke(): void;
  endStroke(): Skyline | null;
}

function getTickIndex({ azimuthDeg }: SkyDirection): number {
  return Math.floor(azimuthDeg / TICK_INTERVAL_DEG);
}

export function useSkylineTracer(): SkylineTracer {
  const traceRef = useRef<{ stroke: Skyline; lastAim: SkyDirection | null } | null>(null);
  const [activeStroke, setActiveStroke] = useState<Skyline | null>(null);

  function traceSample(axes: DeviceAxes): void {
    if (!traceRef.current) {
      return;
    }
    const aim = getSkyDirection(axes.rearCamera);
    const lastAim = traceRef.current.lastAim ?? aim;
    const stroke = extendTrace(traceRef.current.stroke, lastAim, aim);
    traceRef.current = { stroke, lastAim: aim };
    if (getTickIndex(aim) !== getTickIndex(lastAim)) {
      playTickHaptic();
      setActiveStroke(stroke);
    }
  }

  const { isUnavailable, sample } = useSensor(watchDeviceAxes, { onSample: traceSample });

  return {
    isUnavailable,
    aim: sample && getSkyDirection(sample.rearCamera),
    activeStroke,
    startStroke() {
      traceRef.current = { stroke: EMPTY_SKYLINE, lastAim: null };
      setActiveStroke(EMPTY_SKYLINE);
    },
    endStroke() {
      const trace = traceRef.current;
      traceRef.current = null;
      setActiveStroke(null);
      return trace?.lastAim ? trace.stroke : null;
    },
  };
}
