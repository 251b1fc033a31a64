import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { NumberedSteps } from '../../components/base/NumberedSteps';
import { SceneCard } from '../../components/support/SceneCard';
import { GUIDES } from '../../constants/guides/guides';
import { getActionText } from '../../constants/troubleshooting/actions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemedyAction } from '../../hooks/useRemedyAction';
import type { Remedy } from '../../types/troubleshooting.types';
import { ActionRows } from './ActionRows';

interface RemedyProps {
  remedy: Remedy;
  jobId?: string;
}

export function RemedyDetails({ remedy, jobId }: RemedyProps): ReactElement {
  const navigation = useAppNavigation();
  const { title, cause, steps, actions, scene, guideId } = remedy;
  return (
    <>
      <SceneCard scene={scene}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{cause}</AppText>
        <NumberedSteps steps={steps} />
      </SceneCard>
      <ActionRows title="You can also" actions={actions.slice(1)} jobId={jobId}>
        {guideId && (
          <ListRow
            label={GUIDES[guideId].title}
            hint="Read the guide"
            icon="book-open"
            onPress={() => navigation.navigate('Guide', { guideId })}
          />
        )}
      </ActionRows>
    </>
  );
}

/** For a screen's footer, where its result stays in view. */
export function RemedyMainAction({ remedy, jobId }: RemedyProps): ReactElement {
  const [action] = remedy.actions;
  const { label, icon, progress } = getActionText(action);
  const { runAction, isRunning, outcome } = useRemedyAction(action, jobId);
  return (
    <Column gap="x2" aria-live="polite">
      {isRunning && progress !== undefined && <Banner message={progress} />}
      {outcome && <Banner {...outcome} />}
      <Button label={label} icon={icon} isBusy={isRunning} onPress={runAction} />
    </Column>
  );
}
