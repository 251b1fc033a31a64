import type { Sector } from '@boresight/shared/sector';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { formatCount } from '../../domain/format/units';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { formatRangeDirection, formatSector } from '../../domain/sky/skyLabels';
import { pickSectorGeometry } from '../../domain/sky/zones';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { addTrueNorthSector } from '../../store/sky/skyEdits';
import type { Installation } from '../../types/job.types';
import type { SuspectedSector } from '../../types/logAnalysis.types';

interface SuspectedSectorCardProps extends SuspectedSector {
  job: Installation | undefined;
  jobSectors: readonly Sector[];
  onChooseJob: () => void;
}

export function SuspectedSectorCard(props: SuspectedSectorCardProps): ReactElement {
  const { sector, drops, job, jobSectors, onChooseJob } = props;
  const navigation = useAppNavigation();
  const isAdded = jobSectors.some((jobSector) => isEqual(pickSectorGeometry(jobSector), sector));
  const [openInJob, isAdding] = useAsyncAction(async (installationId: string) => {
    if (!isAdded) {
      await addTrueNorthSector({ installationId }, sector);
    }
    navigation.navigate('BlockageSettings', { installationId });
  }, 'Could not add the sector');

  return (
    <Card edgeTone="caution">
      <Column gap="x1">
        <AppText role="heading" variant="heading">
          Likely obstruction: {formatRangeDirection(sector).toLowerCase()}
        </AppText>
        <AppText variant="mono">{formatSector(sector)}</AppText>
        <AppText variant="caption" color="textSecondary">
          The signal dropped there {formatCount(drops.length, 'time')}.
        </AppText>
      </Column>
      {job ? (
        <Button
          label={isAdded ? 'Added. Open blockage settings' : `Add to ${getJobTitle(job)}`}
          icon={isAdded ? 'check' : 'plus'}
          variant={isAdded ? 'secondary' : 'primary'}
          isBusy={isAdding}
          onPress={() => openInJob(job.id)}
        />
      ) : (
        <Button label="Choose an installation" variant="secondary" onPress={onChooseJob} />
      )}
    </Card>
  );
}
