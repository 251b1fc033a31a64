import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Sheet } from '../../components/base/Sheet';
import { decimalInputSchema } from '../../domain/format/decimalInput';
import { formatDegrees } from '../../domain/format/units';
import { getCompassAppearance } from '../../domain/orientation/compassAccuracy';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { setSightedOffset } from '../../store/sky/sweepEdits';
import type { CompassSample } from '../../types/ports.types';
import type { SkyTarget } from '../../types/routes/sky.types';

const BEARING_MESSAGE = 'A bearing runs from 0 to 360.';

const landmarkSchema = z.object({
  bearingDeg: decimalInputSchema.pipe(z.number().min(0, BEARING_MESSAGE).max(360, BEARING_MESSAGE)),
});

interface TrueNorthSheetProps {
  target: SkyTarget;
  declinationDeg: number | null;
  sightedOffsetDeg: number | null;
  compass: CompassSample | null;
  onStartSighting: (landmarkBearingDeg: number) => void;
  onClose: () => void;
}

export function TrueNorthSheet({
  target,
  declinationDeg,
  sightedOffsetDeg,
  compass,
  onStartSighting,
  onClose,
}: TrueNorthSheetProps): ReactElement {
  const form = useSchemaForm(landmarkSchema, { bearingDeg: '' });
  const hasPosition = declinationDeg !== null;
  const [removeCorrection] = useAsyncAction(
    () => setSightedOffset(target, null),
    'Could not remove the correction',
  );
  const startSighting = form.handleSubmit(({ bearingDeg }) => {
    onStartSighting(bearingDeg);
    onClose();
  });

  return (
    <Sheet
      title="True north"
      onClose={onClose}
      footer={
        hasPosition && (
          <Button label="Sight the landmark" icon="crosshair" onPress={startSighting} />
        )
      }
    >
      <ListGroup>
        <ListRow
          {...getCompassAppearance(compass)}
          hint="To calibrate, move the phone in a figure of eight. Nearby steel can swing even a good compass."
        />
        <ListRow
          icon="navigation"
          label="Declination"
          value={formatDegrees(declinationDeg)}
          hint={
            hasPosition
              ? 'From this position. East is positive.'
              : 'Waiting for a position. Until then, bearings are magnetic.'
          }
        />
        {sightedOffsetDeg !== null && (
          <ListRow
            icon="crosshair"
            label="Sighted correction"
            value={formatDegrees(sightedOffsetDeg)}
            hint="Used in place of the declination."
          />
        )}
      </ListGroup>
      {sightedOffsetDeg !== null && (
        <Button label="Remove the correction" variant="secondary" onPress={removeCorrection} />
      )}
      {hasPosition && (
        <FormField
          {...DECIMAL_INPUT_PROPS}
          control={form.control}
          name="bearingDeg"
          label="True bearing of a landmark"
          unit="°"
          hint="Take it from the site plan. Sighting it corrects this whole sweep."
        />
      )}
    </Sheet>
  );
}
