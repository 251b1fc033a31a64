import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Column, Grid } from '../../components/base/Layout';
import { SectorPreview } from '../../components/sky/SectorPreview';
import { sectorFormSchema } from '../../domain/sky/skyForms';
import {
  addTypedSector,
  changeSector,
  createSurveySector,
  removeSector,
} from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSky } from '../../hooks/useSky';
import { createId } from '../../services/crypto.service';
import type { PickedPhoto } from '../../services/media/photo.service';
import { addSectorPhoto } from '../../store/sky/sectorPhotos';
import { updateSky } from '../../store/sky/skyEdits';
import { requestConfirmation } from '../../store/system/dialogStore';
import type { SkyTarget } from '../../types/routes/sky.types';
import { FormSheet } from '../common/FormSheet';
import { SectorPhotoField } from './SectorPhotoField';

const FIELDS = [
  { name: 'azStartDeg', label: 'From azimuth', unit: '°' },
  { name: 'azEndDeg', label: 'To azimuth', unit: '°' },
  { name: 'elMaxDeg', label: 'Top elevation', unit: '°' },
  { name: 'distanceM', label: 'Distance', unit: 'm', placeholder: 'Optional' },
] as const;

interface SectorSheetProps {
  target: SkyTarget;
  /** Absent for a new sector. */
  sectorId?: string;
  onSaved?: (sectorId: string) => void;
  onClose: () => void;
}

export function SectorSheet({
  target,
  sectorId,
  onSaved,
  onClose,
}: SectorSheetProps): ReactElement {
  const sky = useSky(target);
  const [id] = useState(() => sectorId ?? createId());
  const sectorIndex = sky.sectors.findIndex((candidate) => candidate.id === id);
  const sector = sky.sectors[sectorIndex];
  const form = useSchemaForm(
    sectorFormSchema,
    Object.fromEntries(FIELDS.map(({ name }) => [name, String(sector?.[name] ?? '')])),
  );
  const typedSector = sectorFormSchema.safeParse(useWatch({ control: form.control })).data;

  async function saveSector(values: z.output<typeof sectorFormSchema>): Promise<void> {
    await updateSky(target, (latestSky) =>
      sector
        ? changeSector(latestSky, id, values)
        : addTypedSector(latestSky, { ...createSurveySector(id, values), ...values }),
    );
    form.reset(form.getValues());
    onSaved?.(id);
  }

  function saveAndAddPhoto(pickPhotos: () => Promise<PickedPhoto[]>): Promise<unknown> {
    return form.handleSubmit(async (values) => {
      await saveSector(values);
      await addSectorPhoto({ target, sectorId: id }, pickPhotos);
    })();
  }

  const [deleteSector] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this sector?',
      message: 'Its part of the sky then counts as clear.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateSky(target, (latestSky) => removeSector(latestSky, id));
      onClose();
    }
  }, 'Could not delete the sector');

  return (
    <FormSheet
      title={sector ? `Sector ${sectorIndex + 1}` : 'New sector'}
      saveLabel={sector ? 'Apply changes' : 'Add sector'}
      form={form}
      onSave={saveSector}
      onClose={onClose}
    >
      <Column gap="x2">
        <Grid columnCount={2}>
          {FIELDS.map((field) => (
            <FormField
              key={field.name}
              control={form.control}
              {...field}
              {...DECIMAL_INPUT_PROPS}
            />
          ))}
        </Grid>
        <AppText variant="caption" color="textSecondary">
          Azimuth runs clockwise from {sky.northReference} north. Add the horizontal distance to
          learn how high the mount must be.
        </AppText>
      </Column>
      <SectorPreview sky={sky} sector={typedSector} />
      <SectorPhotoField
        photoKey={sector?.photoKey ?? null}
        onAdd={saveAndAddPhoto}
        onRemove={() =>
          updateSky(target, (latestSky) => changeSector(latestSky, id, { photoKey: null }))
        }
      />
      {sector && (
        <Button label="Delete sector" icon="trash-2" variant="destructive" onPress={deleteSector} />
      )}
    </FormSheet>
  );
}
