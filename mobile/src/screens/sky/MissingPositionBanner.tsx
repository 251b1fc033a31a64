import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { isAwaitingTrueNorth } from '../../domain/sky/zones';
import { useSky } from '../../hooks/useSky';
import type { SkyTarget } from '../../types/routes/sky.types';
import { PositionSheet } from './PositionSheet';

/** Renders only while sectors lack the position that their forecast or their north needs. */
export function MissingPositionBanner({ target }: { target: SkyTarget }): ReactElement | null {
  const sky = useSky(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (sky.position !== null || sky.sectors.length === 0) {
    return null;
  }
  const isMagnetic = isAwaitingTrueNorth(sky);
  return (
    <>
      <Banner
        tone={isMagnetic ? 'caution' : 'action'}
        icon="map-pin"
        title={isMagnetic ? 'Measured from magnetic north' : undefined}
        message={
          isMagnetic
            ? 'These sectors cannot go to a terminal until the site position turns them to true north.'
            : 'Set the site position to see what these sectors cost.'
        }
        action={{ label: 'Set position', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <PositionSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
