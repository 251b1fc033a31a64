import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JOB_STATE_APPEARANCES } from '../../constants/jobStates';
import { WIZARD_PAGES } from '../../constants/wizard';
import { formatDateTime } from '../../domain/format/dates';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { SPACE } from '../../theme';
import type { Installation } from '../../types/job.types';
import { AppText } from '../base/AppText';
import { CardWithFooter } from '../base/CardWithFooter';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Pill } from '../base/Pill';
import { Touchable } from '../base/Touchable';

interface JobCardProps {
  job: Installation;
  overline?: string;
  onOpen: () => void;
  footerAction?: ReactNode;
}

export function JobCard({ job, overline, onOpen, footerAction }: JobCardProps): ReactElement {
  const appearance = JOB_STATE_APPEARANCES[job.state];
  const title = getJobTitle(job);
  const identifiers = [job.terminalSerial, job.ticketNo].filter((text) => text && text !== title);
  const resumeLabel = job.state === 'reported' ? 'Open' : 'Resume';
  return (
    <CardWithFooter
      edgeTone={appearance.tone}
      footnote={`Edited ${formatDateTime(job.updatedAt)}`}
      footerAction={footerAction}
    >
      <Touchable onPress={onOpen} style={styles.body}>
        {overline !== undefined && (
          <AppText variant="overline" color="textSecondary">
            {overline}
          </AppText>
        )}
        <Row isSpread>
          <AppText variant="heading">{title}</AppText>
          <Pill {...appearance} />
        </Row>
        {identifiers.length > 0 && (
          <AppText variant="mono" color="textSecondary">
            {identifiers.join(' · ')}
          </AppText>
        )}
        <Row gap="x1">
          <AppText variant="strong" color="action">
            {resumeLabel}: {WIZARD_PAGES[job.currentPage].title}
          </AppText>
          <Icon name="chevron-right" color="action" />
        </Row>
      </Touchable>
    </CardWithFooter>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACE.x2, padding: SPACE.x4 },
});
