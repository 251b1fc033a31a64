import { WIZARD_PAGES } from '../../constants/wizard';
import { wizardPageSchema, type WizardPage, type WizardStep } from '../../types/job.types';

const PAGE_ORDER = wizardPageSchema.options;

export function listStepPages(step: WizardStep): WizardPage[] {
  return PAGE_ORDER.filter((page) => WIZARD_PAGES[page].step === step);
}

export function getAdjacentPage(page: WizardPage, offset: -1 | 1): WizardPage | undefined {
  return PAGE_ORDER[PAGE_ORDER.indexOf(page) + offset];
}
