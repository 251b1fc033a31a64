import type { ReactElement } from 'react';
import { WIZARD_PAGES, WIZARD_STEPS } from '../../constants/wizard';
import { listStepPages } from '../../domain/jobs/wizardPages';
import type { WizardPage } from '../../types/job.types';
import { Icon } from '../base/Icon';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';
import { Sheet } from '../base/Sheet';

interface WizardPagesSheetProps {
  currentPage: WizardPage;
  onOpenPage: (page: WizardPage) => void;
  onClose: () => void;
}

export function WizardPagesSheet({
  currentPage,
  onOpenPage,
  onClose,
}: WizardPagesSheetProps): ReactElement {
  function selectPage(page: WizardPage): void {
    onClose();
    onOpenPage(page);
  }

  return (
    <Sheet title="Go to a page" onClose={onClose}>
      {WIZARD_STEPS.map(({ step, label }) => (
        <ListGroup key={step} title={`Step ${step} · ${label}`}>
          {listStepPages(step).map((page) => (
            <ListRow
              key={page}
              icon={WIZARD_PAGES[page].icon}
              label={WIZARD_PAGES[page].title}
              hint={page === currentPage ? 'You are here' : undefined}
              accessory={page === currentPage ? <Icon name="map-pin" color="action" /> : undefined}
              onPress={() => selectPage(page)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
