import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJobBlockage } from '../../hooks/useSky';
import { updateBlockageDraft } from '../../store/sky/blockageStore';
import type { JobParam } from '../../types/routes/jobs.types';

export function UnconfirmedValuesBanner({ installationId }: JobParam): ReactElement | null {
  const { unconfirmedOrigin } = useJobBlockage(installationId).draft;
  const [confirmValues] = useAsyncAction(
    () => updateBlockageDraft(installationId, () => ({ unconfirmedOrigin: null })),
    'Could not save',
  );
  return unconfirmedOrigin === null ? null : (
    <Banner
      tone="caution"
      title="Unchecked for this site"
      message={`Loaded from “${unconfirmedOrigin}”. Compare the heading and the sectors with what you see here.`}
      action={{ label: 'Confirm for this site', onPress: confirmValues }}
    />
  );
}
