import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { FormField } from '../../components/base/FormField';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Grid } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { formatDegrees } from '../../domain/format/units';
import { roundHeading } from '../../domain/sky/blockageDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsPermissionDenied } from '../../hooks/useIsPermissionDenied';
import { useJob } from '../../hooks/useJob';
import { useJobReading } from '../../hooks/useJobReading';
import { usePreSetupForm } from '../../hooks/usePreSetupForm';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import type { ScreenProps } from '../../types/navigation.types';
import type { ValueSource } from '../../types/reading.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { ChangeSerialSheet } from '../prepare/ChangeSerialSheet';
import { PositionRow } from '../sky/PositionRow';
import { PhoneHeadingSheet } from './PhoneHeadingSheet';
import { UnconfirmedValuesBanner } from './UnconfirmedValuesBanner';

const HEADING_HINTS: Record<ValueSource, string> = {
  terminal: 'From the terminal',
  phone: 'From the phone',
  keyboard: 'From true north',
};

export function PreSetupScreen({ navigation, route }: ScreenProps<'PreSetup'>): ReactElement {
  const job = useJob(route.params.installationId);
  const form = usePreSetupForm(job.id);
  const terminalYawDeg = useJobReading(job)?.yawDeg ?? null;
  const isLocationDenied = useIsPermissionDenied('location');
  const [sheet, setSheet] = useState<'serial' | 'heading' | null>(null);
  const releaseGuard = useDiscardGuard(form.isDirty);
  const [saveHeading] = useAsyncAction(async (angleDeg: number, source: ValueSource) => {
    await form.saveMeasuredHeading(angleDeg, source);
    setSheet(null);
  }, 'Could not save the heading');
  const continueAction = useSaveAndContinue(job.id, 'PreSetup', async () => {
    const isSaved = await form.saveForm();
    if (isSaved) {
      releaseGuard();
    }
    return isSaved;
  });

  return (
    <WizardScreen installationId={job.id} page="PreSetup" action={continueAction}>
      <UnconfirmedValuesBanner installationId={job.id} />
      <Panes>
        <Card>
          <Grid columnCount={2}>
            <FormField
              control={form.control}
              name="mountHeightM"
              label="Mount height"
              unit="m"
              hint="Above its footing"
              {...DECIMAL_INPUT_PROPS}
            />
            <FormField
              control={form.control}
              name="headingDeg"
              label="Heading"
              unit="°"
              placeholder="0"
              hint={form.headingSource ? HEADING_HINTS[form.headingSource] : 'Not measured'}
              {...DECIMAL_INPUT_PROPS}
            />
          </Grid>
          {terminalYawDeg !== null && (
            <Button
              label={`Use the terminal’s ${formatDegrees(roundHeading(terminalYawDeg))}`}
              icon="radio"
              variant="secondary"
              onPress={() => saveHeading(terminalYawDeg, 'terminal')}
            />
          )}
          {!isLocationDenied && (
            <Button
              label="Measure with the phone"
              icon="compass"
              variant="secondary"
              onPress={() => setSheet('heading')}
            />
          )}
        </Card>
        <ListGroup>
          <ListRow
            label="Serial number"
            hint={compact([job.terminalSerial, job.secondSerial]).join(', ')}
            icon="hash"
            onPress={() => setSheet('serial')}
          />
          <PositionRow target={route.params} />
          <ListRow
            label="Load Data"
            hint="From a survey, an earlier job or the terminal"
            icon="download"
            onPress={() => navigation.navigate('LoadData', route.params)}
          />
        </ListGroup>
      </Panes>
      {sheet === 'serial' && <ChangeSerialSheet job={job} onClose={() => setSheet(null)} />}
      {sheet === 'heading' && (
        <PhoneHeadingSheet
          target={route.params}
          onConfirm={(headingDeg) => saveHeading(headingDeg, 'phone')}
          onClose={() => setSheet(null)}
        />
      )}
    </WizardScreen>
  );
}
