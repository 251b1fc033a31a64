import type { ReactElement } from 'react';
import { EmptyState } from '../base/EmptyState';

export function NoEphemerisState(): ReactElement {
  return (
    <EmptyState
      icon="globe"
      title="No ephemeris yet"
      hint="It tells the terminal where the satellites are. Your operator supplies it, usually as ltef.csv."
    />
  );
}
