import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JOB_STATE_APPEARANCES } from '../../constants/jobStates';
import { WIZARD_PAGES } from '../../constants/wizard';
import { formatDateTime } from '../../domain/format/dates';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { SPACE, TARGET_SIZE } from '../../theme';
import type { Installation } from '../../types/job.types';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Pill } from '../base/Pill';
import { Touchable } from '../base/Touchable';

interface JobCardProps {
  job: Installation;
  onOpen: () => void;
  footerAction?: ReactNode;
}

export function JobCard({ job, onOpen, footerAction }: JobCardProps): ReactElement {
  const appearance = JOB_STATE_APPEARANCES[job.state];
  const title = getJobTitle(job);
  const identifiers = [job.terminalSerial, job.ticketNo].filter((text) => text && text !== title);
  const resumeLabel = job.state === 'reported' ? 'Open' : 'Resume';
  return (
    <Card edgeTone={appearance.tone} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.body}>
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
      <Divider />
      <Row style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          Edited {formatDateTime(job.updatedAt)}
        </AppText>
        {footerAction}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: SPACE.x2, padding: SPACE.x4 },
  footer: {
    justifyContent: 'space-between',
    minHeight: TARGET_SIZE.standard,
    paddingLeft: SPACE.x4,
    paddingRight: SPACE.x1,
  },
});
