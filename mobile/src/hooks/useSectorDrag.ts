import type { Sector } from '@boresight/shared/sector';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { changeSector } from '../domain/sky/skySurvey';
import { pickSectorGeometry } from '../domain/sky/zones';
import { playTickHaptic } from '../services/system/haptics.service';
import { updateSky } from '../store/sky/skyEdits';
import { showErrorDialog } from '../store/system/dialogStore';
import type { SkySurvey } from '../types/blockage.types';
import type { SkyTarget } from '../types/routes/sky.types';
import { useSky } from './useSky';

interface SectorDrag {
  /** The stored sky, with the selected sector at its current drag position. */
  sky: SkySurvey;
  previewDrag: (sector: Sector) => void;
  commitDrag: (sector: Sector) => void;
  /** Null unless the selected sector is still as the last drag left it. */
  undoDrag: (() => void) | null;
}

export function useSectorDrag(target: SkyTarget, selectedId: string | undefined): SectorDrag {
  const storedSky = useSky(target);
  const storedSector = storedSky.sectors.find((sector) => sector.id === selectedId);
  const [preview, setPreview] = useState<Sector | null>(null);
  const [history, setHistory] = useState<{ before: Sector; after: Sector }[]>([]);
  const sky = useMemo(
    () => (preview && selectedId ? changeSector(storedSky, selectedId, preview) : storedSky),
    [preview, selectedId, storedSky],
  );

  function storeGeometry(sectorId: string, geometry: Sector, nextHistory: typeof history): void {
    updateSky(target, (latestSky) => changeSector(latestSky, sectorId, geometry))
      .then(() => setHistory(nextHistory))
      .catch((error) => showErrorDialog('Could not change the sector', error))
      .finally(() => setPreview(null));
  }

  function previewDrag(sector: Sector): void {
    setPreview(pickSectorGeometry(sector));
    playTickHaptic();
  }

  function commitDrag(sector: Sector): void {
    if (storedSector) {
      const drag = { before: pickSectorGeometry(storedSector), after: pickSectorGeometry(sector) };
      storeGeometry(storedSector.id, drag.after, [...history, drag]);
    }
  }

  const lastDrag = history.at(-1);
  const undoDrag =
    storedSector && lastDrag && isEqual(lastDrag.after, pickSectorGeometry(storedSector))
      ? () => storeGeometry(storedSector.id, lastDrag.before, history.slice(0, -1))
      : null;

  return { sky, previewDrag, commitDrag, undoDrag };
}
