import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { formatDateTime } from '../../domain/format/dates';
import { formatDegrees } from '../../domain/format/units';
import {
  getPhoneMeasurement,
  getTerminalMeasurement,
  mergeMeasurements,
} from '../../domain/readings/alignmentMeasurement';
import { getMeasuredHeadingDeg } from '../../domain/sky/zones';
import { useAlignment } from '../../hooks/useAlignment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useJob } from '../../hooks/useJob';
import { useJobReading } from '../../hooks/useJobReading';
import { usePhoneLevel } from '../../hooks/usePhoneLevel';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useJobBlockage } from '../../hooks/useSky';
import { saveMeasurement } from '../../store/commissioning/alignmentStore';
import { showToast } from '../../store/system/dialogStore';
import type { Alignment } from '../../types/alignment.types';
import type { ScreenProps } from '../../types/navigation.types';
import { JobTerminalRow } from '../common/JobTerminalRow';
import { WizardScreen } from '../jobs/WizardScreen';
import { AlignmentGauges } from './AlignmentGauges';
import { LevelTargetSheet } from './LevelTargetSheet';

function describeSavedLevel({ level, measuredAt }: Alignment): string | undefined {
  if (!level || measuredAt === null) {
    return undefined;
  }
  const tilts = level.antennas.map(({ tiltDeg }) => formatDegrees(tiltDeg)).join(' and ');
  return `Saved ${formatDateTime(measuredAt)}: tilt ${tilts}, from the ${level.source}.`;
}

export function AlignmentScreen({ route }: ScreenProps<'Alignment'>): ReactElement {
  const { installationId } = route.params;
  const job = useJob(installationId);
  const alignment = useAlignment(installationId);
  const { target } = alignment;
  const { draft: blockage } = useJobBlockage(installationId);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  useFastPolling();
  useScreenAwake();

  const terminalMeasurement = getTerminalMeasurement(useJobReading(job));
  const isPhoneUsed = terminalMeasurement.level === null;
  const phoneLevel = usePhoneLevel(isPhoneUsed);
  const measurement = mergeMeasurements(
    terminalMeasurement,
    getPhoneMeasurement(phoneLevel.sample, blockage.declinationDeg),
  );
  const hasSameNorth = measurement.heading?.northReference === 'true';

  // The phone may be in the installer's hand by now, so Continue saves only the terminal's values.
  const continueAction = useSaveAndContinue(installationId, 'Alignment', async () => {
    await saveMeasurement(installationId, terminalMeasurement);
    return true;
  });
  const [savePhoneReading] = useAsyncAction(async () => {
    await saveMeasurement(installationId, measurement);
    showToast('Reading saved for the report');
  }, 'Could not save the reading');

  return (
    <WizardScreen installationId={installationId} page="Alignment" action={continueAction}>
      {isPhoneUsed && phoneLevel.isUnavailable && (
        <Banner
          tone="caution"
          title="No tilt reading"
          message="This phone’s motion sensors are missing or switched off. Level the mount with a spirit level."
        />
      )}
      {isPhoneUsed && !phoneLevel.isUnavailable && (
        <Banner
          icon="smartphone"
          title="Using this phone’s sensors"
          message="With the antenna switched off, lay the phone on it, screen up, top edge to the front."
          action={{
            label: 'Save this reading',
            isDisabled: phoneLevel.sample === null,
            onPress: savePhoneReading,
          }}
        />
      )}
      <AlignmentGauges
        {...measurement}
        target={target}
        targetHeadingDeg={hasSameNorth ? getMeasuredHeadingDeg(blockage) : null}
      />
      <ListGroup footnote={describeSavedLevel(alignment)}>
        <ListRow
          label="Target tilt"
          value={`${formatDegrees(target.tiltDeg)} ± ${formatDegrees(target.toleranceDeg)}`}
          onPress={() => setIsEditingTarget(true)}
        />
      </ListGroup>
      <JobTerminalRow job={job} />
      {isEditingTarget && (
        <LevelTargetSheet
          installationId={installationId}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </WizardScreen>
  );
}
