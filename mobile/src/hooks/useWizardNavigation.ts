import { getAdjacentPage } from '../domain/jobs/wizardPages';
import type { WizardPage } from '../types/job.types';
import { useAppNavigation } from './useAppNavigation';

interface WizardNavigation {
  openPage(page: WizardPage): void;
  openNextPage(): void;
}

/** Pages replace each other, so Back always leaves the wizard and only one page is mounted. */
export function useWizardNavigation(
  installationId: string,
  currentPage: WizardPage,
): WizardNavigation {
  const navigation = useAppNavigation();

  function openPage(page: WizardPage | undefined): void {
    if (page && page !== currentPage && navigation.isFocused()) {
      navigation.replace(page, { installationId });
    }
  }

  return { openPage, openNextPage: () => openPage(getAdjacentPage(currentPage, 1)) };
}
