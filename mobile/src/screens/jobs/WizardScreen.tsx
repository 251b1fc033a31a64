import { compact, noop } from 'es-toolkit';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { ScrollView } from 'react-native';
import { Button, IconButton, type ButtonProps } from '../../components/base/Button';
import { DoubleTapGuard } from '../../components/base/DoubleTapGuard';
import { Row } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { MissingRequirements } from '../../components/jobs/MissingRequirements';
import { StepBar } from '../../components/jobs/StepBar';
import { WizardPagesSheet } from '../../components/jobs/WizardPagesSheet';
import { JOB_STATE_APPEARANCES } from '../../constants/jobStates';
import { WIZARD_PAGES } from '../../constants/wizard';
import { listMissingRequirements } from '../../domain/jobs/jobRequirements';
import { getAdjacentPage } from '../../domain/jobs/wizardPages';
import { useJob } from '../../hooks/useJob';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import { saveCurrentPage } from '../../store/jobs/jobStore';
import type { WizardPage } from '../../types/job.types';

interface WizardScreenProps {
  installationId: string;
  page: WizardPage;
  /** Overrides parts of the main button, which by default is Continue to the next page. */
  action?: Partial<ButtonProps>;
  isSingleColumn?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every wizard page. `children` mount only when the page's step is ready. */
export function WizardScreen({
  installationId,
  page,
  action,
  isSingleColumn,
  scrollRef,
  children,
}: WizardScreenProps): ReactElement {
  const job = useJob(installationId);
  const { openPage, openNextPage } = useWizardNavigation(installationId, page);
  const [isPageListOpen, setIsPageListOpen] = useState(false);
  const { step, title } = WIZARD_PAGES[page];
  const missingRequirements = listMissingRequirements(job, step);
  const isReady = missingRequirements.length === 0;
  const previousPage = getAdjacentPage(page, -1);

  useEffect(() => {
    if (isReady) {
      // The resume position is not the user's work, so a failed write raises no dialog.
      saveCurrentPage(installationId, page).catch(noop);
    }
  }, [installationId, isReady, page]);

  return (
    <Screen
      title={title}
      subtitle={compact([job.terminalSerial, JOB_STATE_APPEARANCES[job.state].label]).join(' · ')}
      headerActions={
        <IconButton label="All pages" icon="list" onPress={() => setIsPageListOpen(true)} />
      }
      toolbar={<StepBar job={job} currentPage={page} onOpenPage={openPage} />}
      isSingleColumn={isSingleColumn || !isReady}
      scrollRef={scrollRef}
      footer={
        isReady && (
          <DoubleTapGuard>
            <Row gap="x2">
              {previousPage && (
                <IconButton
                  label="Previous page"
                  icon="chevron-left"
                  color="action"
                  isOutlined
                  onPress={() => openPage(previousPage)}
                />
              )}
              <Button label="Continue" onPress={openNextPage} {...action} isFlexible />
            </Row>
          </DoubleTapGuard>
        )
      }
    >
      {isReady ? (
        children
      ) : (
        <MissingRequirements requirements={missingRequirements} onOpenPage={openPage} />
      )}
      {isPageListOpen && (
        <WizardPagesSheet
          currentPage={page}
          onOpenPage={openPage}
          onClose={() => setIsPageListOpen(false)}
        />
      )}
    </Screen>
  );
}
