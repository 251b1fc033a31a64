import type { WizardPage } from '../types/job.types';
import { useAsyncAction } from './useAsyncAction';
import { useWizardNavigation } from './useWizardNavigation';

/** A wizard page's main action. The next page opens only when `savePage` resolves to true. */
export function useSaveAndContinue(
  installationId: string,
  page: WizardPage,
  savePage: () => Promise<boolean>,
): { onPress: () => void; isBusy: boolean } {
  const { openNextPage } = useWizardNavigation(installationId, page);
  const [onPress, isBusy] = useAsyncAction(async () => {
    if (await savePage()) {
      openNextPage();
    }
  }, 'Could not save');
  return { onPress, isBusy };
}
