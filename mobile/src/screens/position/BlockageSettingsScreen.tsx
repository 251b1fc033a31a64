import { type ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow, SwitchRow } from '../../components/base/ListRow';
import { ZoneStatus } from '../../components/sky/ZoneStatus';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJob } from '../../hooks/useJob';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useJobBlockage } from '../../hooks/useSky';
import { useZoneConfirmation } from '../../store/commissioning/zoneConfirmationStore';
import { confirmAndSaveBlockage } from '../../store/sky/blockageSaving';
import { updateBlockageDraft } from '../../store/sky/blockageStore';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { MissingPositionBanner } from '../sky/MissingPositionBanner';
import { SkyEditor } from '../sky/SkyEditor';
import { UnconfirmedValuesBanner } from './UnconfirmedValuesBanner';

export function BlockageSettingsScreen({
  navigation,
  route,
}: ScreenProps<'BlockageSettings'>): ReactElement {
  const job = useJob(route.params.installationId);
  const { draft, isSaved } = useJobBlockage(job.id);
  const confirmation = useZoneConfirmation(job.id);
  const [scrollRef, scrollToTop] = useScrollReset();

  const [saveSettings, isSaving] = useAsyncAction(async () => {
    await confirmAndSaveBlockage(job);
    scrollToTop();
  }, 'Could not save the blockage settings');
  const [setProhibited] = useAsyncAction(
    (transmissionProhibited: boolean) =>
      updateBlockageDraft(job.id, () => ({ transmissionProhibited })),
    'Could not change the setting',
  );

  return (
    <WizardScreen
      installationId={job.id}
      page="BlockageSettings"
      scrollRef={scrollRef}
      action={isSaved ? undefined : { label: 'Save', isBusy: isSaving, onPress: saveSettings }}
    >
      <UnconfirmedValuesBanner installationId={job.id} />
      <MissingPositionBanner target={route.params} />
      <ListGroup>
        <ZoneStatus isSaved={isSaved} verifier={confirmation?.verifiedBy} />
        <SwitchRow
          label="Transmission prohibited"
          hint={
            draft.sectors.length > 0
              ? 'Stops the terminal from transmitting into the sectors'
              : 'It has no effect until you add a sector'
          }
          icon="slash"
          tone={draft.transmissionProhibited ? 'caution' : 'action'}
          isOn={draft.transmissionProhibited}
          onChange={setProhibited}
        />
        {!isSkyUnsurveyed(draft) && (
          <ListRow
            label="Obstruction analysis"
            icon="pie-chart"
            onPress={() => navigation.navigate('ObstructionAnalysis', route.params)}
          />
        )}
      </ListGroup>
      <SkyEditor target={route.params} />
    </WizardScreen>
  );
}
