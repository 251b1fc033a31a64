import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { SIGNED_DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Grid } from '../../components/base/Layout';
import { positionFormSchema } from '../../domain/sky/skyForms';
import { describeDeclination } from '../../domain/sky/skyLabels';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPermissionDenied } from '../../hooks/useIsPermissionDenied';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSky } from '../../hooks/useSky';
import { locateSkyByPhone, setSkyPosition } from '../../store/sky/skyEdits';
import { requestPermission } from '../../store/system/permissionStore';
import { selectLiveReading, useLinkStore } from '../../store/terminal/linkStore';
import type { SitePosition } from '../../types/blockage.types';
import type { SkyTarget } from '../../types/routes/sky.types';
import { FormSheet } from '../common/FormSheet';
import { PermissionBanner } from '../common/PermissionBanner';

const FIELDS = [
  { name: 'latitudeDeg', label: 'Latitude', hint: 'South is negative' },
  { name: 'longitudeDeg', label: 'Longitude', hint: 'West is negative' },
] as const;

interface PositionSheetProps {
  target: SkyTarget;
  onClose: () => void;
}

export function PositionSheet({ target, onClose }: PositionSheetProps): ReactElement {
  const { position, declinationDeg } = useSky(target);
  const isLocationDenied = useIsPermissionDenied('location');
  const terminalPosition = useLinkStore((state) => selectLiveReading(state)?.position);
  const form = useSchemaForm(positionFormSchema, {
    latitudeDeg: position?.latitudeDeg.toFixed(5) ?? '',
    longitudeDeg: position?.longitudeDeg.toFixed(5) ?? '',
  });

  const [savePosition] = useAsyncAction(
    (nextPosition: SitePosition) => setSkyPosition(target, nextPosition).then(onClose),
    'Could not save',
  );
  const [locateByPhone, isLocating] = useAsyncAction(async () => {
    if ((await requestPermission('location')) === 'granted') {
      await locateSkyByPhone(target);
      onClose();
    }
  }, 'Could not find the position');

  return (
    <FormSheet
      title="Site position"
      saveLabel="Save position"
      form={form}
      onSave={(typedPosition) => setSkyPosition(target, { ...typedPosition, source: 'keyboard' })}
      onClose={onClose}
    >
      <PermissionBanner
        name="location"
        message="Type the position, or connect the terminal to use its own."
      />
      {!isLocationDenied && (
        <Button
          label="Use the phone’s position"
          icon="crosshair"
          variant="secondary"
          isBusy={isLocating}
          onPress={locateByPhone}
        />
      )}
      {terminalPosition && (
        <Button
          label="Use the terminal’s position"
          icon="radio"
          variant="secondary"
          onPress={() => savePosition({ ...terminalPosition, source: 'terminal' })}
        />
      )}
      <Grid columnCount={2}>
        {FIELDS.map((field) => (
          <FormField
            key={field.name}
            control={form.control}
            unit="°"
            {...field}
            {...SIGNED_DECIMAL_INPUT_PROPS}
          />
        ))}
      </Grid>
      {!isLocationDenied && declinationDeg !== null && (
        <Banner
          icon="compass"
          message={`${describeDeclination(declinationDeg)} Sweeps are corrected for it.`}
        />
      )}
    </FormSheet>
  );
}
