import { compact, orderBy } from 'es-toolkit';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { SectorRow, type SectorRowProps } from '../../components/sky/SectorRow';
import { rotateRange } from '../../domain/sky/azimuthRanges';
import { forecastSky } from '../../domain/sky/forecast';
import { describeMountRaise } from '../../domain/sky/mountRaise';
import { formatRange } from '../../domain/sky/skyLabels';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { SkySurvey, SurveySector } from '../../types/blockage.types';

interface SectorListProps {
  sky: SkySurvey;
  /** Adds each sector's azimuths as seen from an antenna with this heading. */
  yawHeadingDeg?: number;
  onOpenSector?: (sectorId: string) => void;
  /** Rows below the sectors. */
  children?: ReactNode;
}

function SectorListItem(props: Omit<SectorRowProps, 'photoUri'>): ReactElement {
  return <SectorRow {...props} photoUri={useMediaUrl(props.sector.photoKey)} />;
}

export function SectorList({
  sky,
  yawHeadingDeg,
  onOpenSector,
  children,
}: SectorListProps): ReactElement {
  const forecast = useMemo(() => forecastSky(sky), [sky]);
  const items = sky.sectors.map((sector, index) => ({
    sector,
    sectorNumber: index + 1,
    minutesPerDay: forecast?.sectorMinutesPerDay[index] ?? 0,
  }));

  function listNotes(sector: SurveySector): string[] {
    return compact([
      yawHeadingDeg !== undefined &&
        `From the front: ${formatRange(rotateRange(sector, -yawHeadingDeg))}`,
      sector.distanceM !== null && describeMountRaise(sector, sector.distanceM, sky),
    ]);
  }

  return (
    <ListGroup title={forecast && items.length > 1 ? 'Sectors, costliest first' : 'Sectors'}>
      {orderBy(items, ['minutesPerDay'], ['desc']).map(({ minutesPerDay, ...item }) => (
        <SectorListItem
          key={item.sector.id}
          {...item}
          cost={
            forecast && {
              minutesPerDay,
              share: minutesPerDay / (forecast.blockedMinutesPerDay || 1),
            }
          }
          notes={listNotes(item.sector)}
          onPress={onOpenSector && (() => onOpenSector(item.sector.id))}
        />
      ))}
      {children}
    </ListGroup>
  );
}
