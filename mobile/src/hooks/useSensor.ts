import { useIsFocused } from '@react-navigation/native';
import { throttle } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { WatchSensor } from '../services/system/orientation.service';

const RENDER_INTERVAL_MS = 100;

export interface SensorState<Sample> {
  isUnavailable: boolean;
  /** Null until the first sample. */
  sample: Sample | null;
}

interface SensorOptions<Sample> {
  isEnabled?: boolean;
  /** Receives every sample, while the returned state is throttled. */
  onSample?: (sample: Sample) => void;
}

/** Runs the sensor only while the screen is focused. `watchSensor` must be a stable reference. */
export function useSensor<Sample>(
  watchSensor: WatchSensor<Sample>,
  { isEnabled = true, onSample }: SensorOptions<Sample> = {},
): SensorState<Sample> {
  const isActive = useIsFocused() && isEnabled;
  const [sample, setSample] = useState<Sample | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const handleSample = useEffectEvent((nextSample: Sample) => onSample?.(nextSample));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const renderSample = throttle(setSample, RENDER_INTERVAL_MS);
    const subscription = watchSensor((nextSample) => {
      handleSample(nextSample);
      renderSample(nextSample);
    }).catch(() => null);
    void subscription.then((unsubscribe) => setIsUnavailable(unsubscribe === null));
    return () => {
      renderSample.cancel();
      setSample(null);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isActive, watchSensor]);

  return { isUnavailable, sample };
}
