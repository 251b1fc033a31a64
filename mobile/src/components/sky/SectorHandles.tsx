import type { Sector } from '@boresight/shared/sector';
import { useRef, type ReactElement } from 'react';
import {
  dragHandle,
  getHandleDirection,
  listSectorHandles,
  shiftHandle,
  type SectorHandle,
} from '../../domain/sky/sectorDrag';
import { NORTH_UP_PROJECTION } from '../../domain/sky/skyChart';
import type { Point } from '../../types/drawing.types';
import { SectorHandleView } from './SectorHandleView';

export interface SectorEditEvents {
  /** Called for each whole degree of a drag. */
  onPreview: (sector: Sector) => void;
  onCommit: (sector: Sector) => void;
}

interface SectorHandlesProps extends SectorEditEvents {
  sector: Sector;
  /** Screen points for each unit of the chart's view box. */
  scale: number;
}

function getHandlePoint(sector: Sector, handle: SectorHandle): Point {
  const { azimuthDeg, elevationDeg } = getHandleDirection(sector, handle);
  return NORTH_UP_PROJECTION.getPoint(azimuthDeg, elevationDeg);
}

export function SectorHandles({
  sector,
  scale,
  onPreview,
  onCommit,
}: SectorHandlesProps): ReactElement[] {
  const dragRef = useRef<{ origin: Point; sector: Sector } | null>(null);

  function continueDrag(handle: SectorHandle, translation: Point): void {
    const drag = dragRef.current ?? { origin: getHandlePoint(sector, handle), sector };
    const pointer = NORTH_UP_PROJECTION.getDirection({
      x: drag.origin.x + translation.x / scale,
      y: drag.origin.y + translation.y / scale,
    });
    const draggedSector = dragHandle(drag.sector, handle, pointer);
    if (draggedSector[handle] !== Math.round(drag.sector[handle])) {
      dragRef.current = { ...drag, sector: draggedSector };
      onPreview(draggedSector);
    }
  }

  function finishDrag(): void {
    if (dragRef.current) {
      onCommit(dragRef.current.sector);
      dragRef.current = null;
    }
  }

  return listSectorHandles(sector).map((handle) => {
    const { x, y } = getHandlePoint(sector, handle);
    const { azimuthDeg } = getHandleDirection(sector, handle);
    return (
      <SectorHandleView
        key={handle}
        handle={handle}
        valueDeg={sector[handle]}
        center={{ x: x * scale, y: y * scale }}
        rotationDeg={handle === 'elMaxDeg' ? azimuthDeg + 90 : azimuthDeg}
        onDrag={(translation) => continueDrag(handle, translation)}
        onRelease={finishDrag}
        onStep={(changeDeg) => onCommit(shiftHandle(sector, handle, changeDeg))}
      />
    );
  });
}
