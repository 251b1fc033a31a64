import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SkyChart } from '../../components/charts/SkyChart';
import { ForecastCard } from '../../components/sky/ForecastCard';
import { ZoneStatus } from '../../components/sky/ZoneStatus';
import { formatDegrees } from '../../domain/format/units';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { findZoneProblem, getMeasuredHeadingDeg } from '../../domain/sky/zones';
import { useJobBlockage } from '../../hooks/useSky';
import { useZoneConfirmation } from '../../store/commissioning/zoneConfirmationStore';
import type { ScreenProps } from '../../types/navigation.types';
import { MissingPositionBanner } from '../sky/MissingPositionBanner';
import { SectorList } from '../sky/SectorList';
import { UnconfirmedValuesBanner } from './UnconfirmedValuesBanner';

const TITLE = 'Obstruction analysis';

const FRAME_OPTIONS = [
  { value: 'north', label: 'North view' },
  { value: 'yaw', label: 'Yaw view' },
] as const;

export function ObstructionAnalysisScreen({
  navigation,
  route,
}: ScreenProps<'ObstructionAnalysis'>): ReactElement {
  const { installationId } = route.params;
  const { draft, isSaved } = useJobBlockage(installationId);
  const confirmation = useZoneConfirmation(installationId);
  const headingDeg = getMeasuredHeadingDeg(draft);
  const [frame, setFrame] = useState<'north' | 'yaw'>(headingDeg === null ? 'north' : 'yaw');
  const isYawFrameKnown = findZoneProblem(draft, 'yaw') === null;

  if (isSkyUnsurveyed(draft)) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="pie-chart"
          title="This sky is not surveyed"
          hint="Scan it to see what each obstruction costs."
          action={{
            label: 'Open obstruction scan',
            onPress: () => navigation.popTo('ObstructionScan', route.params),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={isSaved ? undefined : 'With changes that are not saved'}
      toolbar={
        <SegmentedControl label="View" options={FRAME_OPTIONS} value={frame} onChange={setFrame} />
      }
      footer={
        <Button
          label="Edit blockage settings"
          variant="secondary"
          onPress={() => navigation.popTo('BlockageSettings', route.params)}
        />
      }
    >
      <UnconfirmedValuesBanner installationId={installationId} />
      <MissingPositionBanner target={route.params} />
      {frame === 'yaw' && headingDeg === null && (
        <Banner
          tone="caution"
          message="The heading is not measured, so this view assumes 0°."
          action={{
            label: 'Enter the heading',
            onPress: () => navigation.popTo('PreSetup', route.params),
          }}
        />
      )}
      <Panes>
        <ForecastCard sky={draft} hasHeading={headingDeg !== null}>
          <SkyChart sky={draft} frame={frame} headingDeg={headingDeg} isNumbered />
        </ForecastCard>
        <>
          {draft.sectors.length > 0 && (
            <SectorList
              sky={draft}
              yawHeadingDeg={frame === 'yaw' && isYawFrameKnown ? draft.headingDeg : undefined}
            />
          )}
          <ListGroup title="Settings">
            <ZoneStatus isSaved={isSaved} verifier={confirmation?.verifiedBy} />
            <ListRow
              label="Transmission in sectors"
              value={draft.transmissionProhibited ? 'Prohibited' : 'Allowed'}
            />
            <ListRow
              label="Heading"
              value={headingDeg === null ? 'Not measured' : formatDegrees(headingDeg)}
            />
            <ListRow label="Mount height" value={`${draft.mountHeightM} m`} />
            <ListRow label="Minimum elevation" value={`${draft.minElevationDeg}°`} />
          </ListGroup>
        </>
      </Panes>
    </Screen>
  );
}
