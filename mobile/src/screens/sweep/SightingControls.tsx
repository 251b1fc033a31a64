import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { getSignedAngleDifference } from '../../domain/angles';
import { formatDegrees } from '../../domain/format/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { setSightedOffset } from '../../store/sky/sweepEdits';
import type { SkyTarget } from '../../types/routes/sky.types';
import type { SkyDirection } from '../../types/sweep.types';
import { SweepPanel } from './SweepPanel';

interface SightingControlsProps {
  target: SkyTarget;
  aim: SkyDirection | null;
  landmarkBearingDeg: number;
  onClose: () => void;
}

export function SightingControls({
  target,
  aim,
  landmarkBearingDeg,
  onClose,
}: SightingControlsProps): ReactElement {
  const [correctCompass, isSaving] = useAsyncAction(async ({ azimuthDeg }: SkyDirection) => {
    await setSightedOffset(target, getSignedAngleDifference(azimuthDeg, landmarkBearingDeg));
    onClose();
  }, 'Could not correct the compass');
  return (
    <SweepPanel
      footer={
        <Row gap="x2">
          <Button label="Cancel" variant="plain" onPress={onClose} />
          <Button
            label="Correct compass"
            icon="crosshair"
            isFlexible
            isBusy={isSaving}
            isDisabled={!aim}
            onPress={() => aim && correctCompass(aim)}
          />
        </Row>
      }
    >
      <AppText isCentered>
        Put the crosshair on the landmark at {formatDegrees(landmarkBearingDeg)} true.
      </AppText>
    </SweepPanel>
  );
}
