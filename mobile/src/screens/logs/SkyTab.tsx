import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Card } from '../../components/base/Card';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Legend } from '../../components/charts/Legend';
import { SkyChart } from '../../components/charts/SkyChart';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import {
  drawSkySignal,
  SKY_LEVELS,
  SUSPECTED_SECTOR_STYLE,
} from '../../domain/logs/skySignalOverlay';
import type { LogJob } from '../../hooks/useLogJob';
import type { LogAnalysis } from '../../types/logAnalysis.types';
import { JobPickerSheet } from './JobPickerSheet';
import { SuspectedSectorCard } from './SuspectedSectorCard';

const MAGNETIC_NOTE = 'Its compass zones are hidden until a position turns them to true north.';

export function SkyTab(props: LogJob & { analysis: LogAnalysis }): ReactElement {
  const { analysis, jobs, job, sky, selectJob } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (analysis.skyCells.length === 0) {
    return (
      <EmptyState
        icon="compass"
        title="No sky view for this log"
        hint="It needs SINR with the satellite’s azimuth and elevation, which a tracking log has."
      />
    );
  }
  const isMagnetic = sky.northReference === 'magnetic';
  const sectors = sky.sectors.filter(({ isFromCompass }) => !(isMagnetic && isFromCompass));
  const hasSuspectedSectors = analysis.suspectedSectors.length > 0;
  const legendEntries = compact([
    ...SKY_LEVELS,
    sectors.length > 0 && ({ label: 'Blockage zone', style: { fill: 'outline' } } as const),
    hasSuspectedSectors && { label: 'Suspected', style: SUSPECTED_SECTOR_STYLE },
  ]);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      <Panes>
        <Card>
          <SkyChart
            sky={{ sectors, minElevationDeg: sky.minElevationDeg }}
            drawOverlay={(projection) => drawSkySignal(projection, analysis)}
          />
          <Legend entries={legendEntries} />
        </Card>
        <>
          {analysis.suspectedSectors.map((suspected, index) => (
            <SuspectedSectorCard
              key={index}
              {...suspected}
              job={job}
              jobSectors={sectors}
              onChooseJob={openPicker}
            />
          ))}
          {!hasSuspectedSectors && (
            <Banner
              tone="neutral"
              title="No obstruction found"
              message="No direction is weak pass after pass. A log of several hours gives the surest answer."
            />
          )}
          <ListGroup footnote={isMagnetic ? MAGNETIC_NOTE : undefined}>
            <ListRow
              icon="clipboard"
              label="Compare with installation"
              hint={job ? getJobTitle(job) : 'None chosen'}
              onPress={openPicker}
            />
          </ListGroup>
        </>
      </Panes>
      {isPickerOpen && (
        <JobPickerSheet jobs={jobs} onSelect={selectJob} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
