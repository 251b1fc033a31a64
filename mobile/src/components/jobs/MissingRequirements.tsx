import type { ReactElement } from 'react';
import { WIZARD_PAGES } from '../../constants/wizard';
import type { Requirement } from '../../domain/jobs/jobRequirements';
import type { WizardPage } from '../../types/job.types';
import { Banner } from '../base/Banner';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';

interface MissingRequirementsProps {
  requirements: readonly Requirement[];
  onOpenPage: (page: WizardPage) => void;
}

export function MissingRequirements({
  requirements,
  onOpenPage,
}: MissingRequirementsProps): ReactElement {
  return (
    <>
      <Banner
        tone="caution"
        icon="lock"
        title="This step is not ready yet"
        message="It builds on the work below."
      />
      <ListGroup title="Do first">
        {requirements.map(({ label, page }) => (
          <ListRow
            key={page}
            icon={WIZARD_PAGES[page].icon}
            label={label}
            onPress={() => onOpenPage(page)}
          />
        ))}
      </ListGroup>
    </>
  );
}
