import { useState, type ReactElement } from 'react';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { minElevationFieldSchema } from '../../domain/sky/skyForms';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSky } from '../../hooks/useSky';
import { updateSky } from '../../store/sky/skyEdits';
import { restartSky } from '../../store/sky/sweepEdits';
import { requestConfirmation } from '../../store/system/dialogStore';
import type { SkyTarget } from '../../types/routes/sky.types';
import { FieldSheet } from './FieldSheet';
import { PositionRow } from './PositionRow';
import { SectorList } from './SectorList';
import { SectorSheet } from './SectorSheet';
import { SkyChartEditor } from './SkyChartEditor';
import { ClearSkyRow, SweepRow, TypeSectorRow } from './SurveyActionRows';

async function confirmAndResetSky(target: SkyTarget): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Start this sky again?',
    message: 'Every sector goes, with its photo, and the whole sky is unchecked again.',
    confirmLabel: 'Clear and start again',
    isDestructive: true,
  });
  if (isConfirmed) {
    await restartSky(target);
  }
}

/** Each edit is stored at once: in the draft of a job, or in the survey itself. */
export function SkyEditor({ target }: { target: SkyTarget }): ReactElement {
  const sky = useSky(target);
  const [selectedId, setSelectedId] = useState<string>();
  const [sheet, setSheet] = useState<'sector' | 'minElevation' | null>(null);
  const [resetSky] = useAsyncAction(confirmAndResetSky, 'Could not clear the sky');

  function openSector(sectorId?: string): void {
    setSelectedId(sectorId);
    setSheet('sector');
  }

  return (
    <>
      <Panes>
        <SkyChartEditor
          target={target}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onOpenSector={openSector}
        />
        <>
          <SectorList sky={sky} onOpenSector={openSector}>
            <TypeSectorRow onPress={openSector} />
            <SweepRow target={target} />
            {sky.uncheckedRanges.length > 0 && <ClearSkyRow target={target} />}
          </SectorList>
          <ListGroup title="Site">
            <PositionRow target={target} />
            <ListRow
              label="Minimum elevation"
              hint="Sky below it is not counted"
              icon="sunset"
              value={`${sky.minElevationDeg}°`}
              onPress={() => setSheet('minElevation')}
            />
            {!isSkyUnsurveyed(sky) && (
              <ListRow
                label="Start again"
                icon="refresh-ccw"
                tone="fault"
                accessory={null}
                onPress={() => resetSky(target)}
              />
            )}
          </ListGroup>
        </>
      </Panes>
      {sheet === 'sector' && (
        <SectorSheet
          target={target}
          sectorId={selectedId}
          onSaved={setSelectedId}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'minElevation' && (
        <FieldSheet
          title="Minimum elevation"
          field={{
            ...DECIMAL_INPUT_PROPS,
            label: 'Elevation',
            unit: '°',
            hint: '10° is Boresight’s default. The maker’s manual has the antenna’s own figure.',
          }}
          schema={minElevationFieldSchema}
          initialText={String(sky.minElevationDeg)}
          onSave={(minElevationDeg) => updateSky(target, () => ({ minElevationDeg }))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
