import type { Sector } from '@boresight/shared/sector';
import type { ReactElement } from 'react';
import { listManualZones } from '../../domain/commissioning/manualZones';
import { formatDegrees } from '../../domain/format/units';
import type { BlockageConfig } from '../../types/blockage.types';
import { Banner } from '../base/Banner';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';

function formatAzimuths({ azStartDeg, azEndDeg }: Sector): string {
  return `${azStartDeg}° to ${azEndDeg}°`;
}

export function ManualZoneValues({ config }: { config: BlockageConfig }): ReactElement | null {
  const zones = listManualZones(config);
  if (zones.length === 0) {
    return null;
  }
  const frameNote = `Azimuths run clockwise. Use the pair that the terminal’s page asks for. The heading is ${formatDegrees(config.headingDeg)}.`;
  return (
    <>
      {config.transmissionProhibited && (
        <Banner
          tone="caution"
          icon="slash"
          message="Prohibit transmission in every zone. That protects people near the antenna."
        />
      )}
      {zones.map(({ fromTrueNorth, fromHeading }, index) => (
        <ListGroup
          key={index}
          title={`Zone ${index + 1} of ${zones.length}`}
          footnote={index === 0 ? frameNote : undefined}
        >
          <ListRow label="From true north" value={formatAzimuths(fromTrueNorth)} />
          <ListRow label="From the heading" value={formatAzimuths(fromHeading)} />
          <ListRow label="Elevation" value={`0° to ${fromTrueNorth.elMaxDeg}°`} />
        </ListGroup>
      ))}
    </>
  );
}
