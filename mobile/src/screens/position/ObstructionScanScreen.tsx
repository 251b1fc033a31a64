import { useState, type ReactElement } from 'react';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useSky } from '../../hooks/useSky';
import { useSurveyStartAction } from '../../hooks/useSurveyStartAction';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { MissingPositionBanner } from '../sky/MissingPositionBanner';
import { SectorSheet } from '../sky/SectorSheet';
import { SkyEditor } from '../sky/SkyEditor';
import { SurveyStart } from '../sky/SurveyStart';
import { UnconfirmedValuesBanner } from './UnconfirmedValuesBanner';

export function ObstructionScanScreen({ route }: ScreenProps<'ObstructionScan'>): ReactElement {
  const target = route.params;
  const { installationId } = target;
  const isUnsurveyed = isSkyUnsurveyed(useSky(target));
  const { openNextPage } = useWizardNavigation(installationId, 'ObstructionScan');
  const [isTyping, setIsTyping] = useState(false);
  const startAction = useSurveyStartAction(target, () => setIsTyping(true));
  return (
    <WizardScreen
      installationId={installationId}
      page="ObstructionScan"
      action={isUnsurveyed ? startAction : undefined}
    >
      <UnconfirmedValuesBanner installationId={installationId} />
      <MissingPositionBanner target={target} />
      {isUnsurveyed ? (
        <SurveyStart
          target={target}
          onTypeSector={() => setIsTyping(true)}
          onCleared={openNextPage}
        />
      ) : (
        <SkyEditor target={target} />
      )}
      {isTyping && <SectorSheet target={target} onClose={() => setIsTyping(false)} />}
    </WizardScreen>
  );
}
