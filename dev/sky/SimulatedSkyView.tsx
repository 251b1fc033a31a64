import { useEffect, type ReactElement } from 'react';
import { moveAim, useAimStore } from './aimStore';
import { getFeatureProfile, HORIZON_ELEVATION_DEG, SKYLINE_FEATURES } from './drawnSkyline';

const FIELD_OF_VIEW_DEG = 130;
const DEGREES_PER_PIXEL = 0.3;

const KEY_DIRECTIONS: Record<string, [rightDeg: number, upDeg: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

const FEATURE_FILLS = {
  building: 'url(#windows)',
  house: '#9A5B45',
  tree: '#3F7046',
  mast: 'url(#lattice)',
};

function listenForAimInput(): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  window.addEventListener(
    'keydown',
    (event) => {
      const direction = KEY_DIRECTIONS[event.key];
      if (direction && !(event.target instanceof HTMLInputElement)) {
        const stepDeg = event.shiftKey ? 5 : 1;
        moveAim(direction[0] * stepDeg, direction[1] * stepDeg);
      }
    },
    options,
  );
  // A drag that starts on the trace button aims too, so one mouse can do both.
  window.addEventListener(
    'pointermove',
    (event) => {
      if (event.buttons !== 0) {
        moveAim(event.movementX * DEGREES_PER_PIXEL, -event.movementY * DEGREES_PER_PIXEL);
      }
    },
    options,
  );
  useAimStore.setState({ isRaised: true });
  return () => {
    controller.abort();
    useAimStore.setState({ isRaised: false });
  };
}

// One SVG unit is one degree: x is the azimuth, and y is the negated elevation.
const PANORAMA = (
  <>
    <defs>
      <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0.3" stopColor="#3B7DD0" />
        <stop offset="1" stopColor="#CBE3F7" />
      </linearGradient>
      <pattern id="windows" width="5" height="8" patternUnits="userSpaceOnUse">
        <rect width="5" height="8" fill="#707C8E" />
        <rect x="1" y="2" width="3" height="4" fill="#BCD0E4" />
      </pattern>
      <pattern id="lattice" width="8" height="8" patternUnits="userSpaceOnUse">
        <path d="M0 0H8V8H0ZL8 8M8 0L0 8" fill="none" stroke="#4A5261" strokeWidth="0.9" />
      </pattern>
    </defs>
    <rect x="-360" y="-180" width="1080" height="180" fill="url(#sky)" />
    {[-360, 0, 360].flatMap((turnDeg) =>
      SKYLINE_FEATURES.map((feature) => {
        const left = feature.azStartDeg + turnDeg;
        const profile = getFeatureProfile(feature);
        const outline = profile.map(
          (elevationDeg, index) => `L${left + index + 0.5} ${-elevationDeg}`,
        );
        const path = `M${left} 0V${-(profile[0] ?? 0)}${outline.join('')}h0.5V0Z`;
        return <path key={left} d={path} fill={FEATURE_FILLS[feature.kind]} />;
      }),
    )}
    <rect x="-360" y={-HORIZON_ELEVATION_DEG} width="1080" height="120" fill="#8B9099" />
  </>
);

/** A drawn skyline in place of the camera. Drag or use the arrow keys to aim. */
export function SimulatedSkyView(): ReactElement {
  const { azimuthDeg, elevationDeg } = useAimStore();
  useEffect(() => listenForAimInput(), []);
  const left = azimuthDeg - FIELD_OF_VIEW_DEG / 2;
  const top = -elevationDeg - FIELD_OF_VIEW_DEG / 2;
  return (
    <svg
      aria-hidden
      viewBox={`${left} ${top} ${FIELD_OF_VIEW_DEG} ${FIELD_OF_VIEW_DEG}`}
      preserveAspectRatio="xMidYMid slice"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        cursor: 'move',
        touchAction: 'none',
      }}
    >
      {PANORAMA}
    </svg>
  );
}
