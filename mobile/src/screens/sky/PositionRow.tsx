import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import { formatPosition } from '../../domain/format/coordinates';
import { usePositionLookup } from '../../hooks/usePositionLookup';
import { useSky } from '../../hooks/useSky';
import type { SkyTarget } from '../../types/routes/sky.types';
import { PositionSheet } from './PositionSheet';

export function PositionRow({ target }: { target: SkyTarget }): ReactElement {
  const { position } = useSky(target);
  const isSearching = usePositionLookup(target, { isOnSite: false });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingHint = isSearching ? 'Searching…' : 'Not set. The forecast needs it.';
  return (
    <>
      <ListRow
        label="Site position"
        hint={position ? formatPosition(position) : missingHint}
        icon="map-pin"
        tone={position || isSearching ? 'action' : 'caution'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PositionSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
