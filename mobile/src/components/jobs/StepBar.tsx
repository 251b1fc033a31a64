import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WIZARD_PAGES, WIZARD_STEPS } from '../../constants/wizard';
import { isStepComplete } from '../../domain/jobs/jobRequirements';
import { listStepPages } from '../../domain/jobs/wizardPages';
import { createStyleHook, RADIUS, SPACE, useIsNarrow } from '../../theme';
import type { Installation, WizardPage } from '../../types/job.types';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Touchable } from '../base/Touchable';

interface StepBarProps {
  job: Installation;
  currentPage: WizardPage;
  onOpenPage: (page: WizardPage) => void;
}

/** The wizard's shortcut bar. Each step shows one segment for each of its pages. */
export function StepBar({ job, currentPage, onOpenPage }: StepBarProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" style={styles.bar}>
      {WIZARD_STEPS.map(({ step, label, firstPage }) => {
        const isCurrent = WIZARD_PAGES[currentPage].step === step;
        const isComplete = isStepComplete(job, step);
        const pages = listStepPages(step);
        const fullLabel = isComplete || isNarrow ? label : `${step} ${label}`;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={`Step ${step}, ${label}${isComplete ? ', complete' : ''}`}
            onPress={() => onOpenPage(firstPage)}
            style={[styles.step, isCurrent && styles.currentStep]}
          >
            <Row gap="x1">
              {isComplete && <Icon name="check" color="good" size={15} />}
              <AppText
                variant="caption"
                color={isCurrent ? 'action' : 'textSecondary'}
                style={styles.label}
              >
                {isNarrow && !isCurrent ? step : fullLabel}
              </AppText>
            </Row>
            <View style={styles.segments}>
              {pages.map((page, index) => (
                <View
                  key={page}
                  style={[
                    styles.segment,
                    isComplete && !isCurrent && styles.completeSegment,
                    index <= pages.indexOf(currentPage) && styles.reachedSegment,
                  ]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x1 },
  step: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.x1,
    paddingHorizontal: SPACE.x2,
    paddingVertical: SPACE.x1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.divider,
  },
  currentStep: { borderColor: palette.action, backgroundColor: palette.card },
  label: { fontWeight: '700' },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: palette.divider },
  completeSegment: { backgroundColor: palette.good },
  reachedSegment: { backgroundColor: palette.action },
}));
