import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { formatMinutesAndSeconds } from '../../domain/format/durations';
import { getPlannedEnd } from '../../domain/report/serviceTestRecording';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecordList } from '../../hooks/useRecords';
import { serviceTestStore } from '../../store/report/serviceTestStore';
import { createStyleHook, SPACE } from '../../theme';

function Countdown({ endsAt }: { endsAt: number }): ReactElement {
  const styles = useStyles();
  const remainingMs = endsAt - useCurrentTime(1000);
  return (
    <Row gap="x2" style={styles.strip}>
      <Icon name="activity" color="action" size={16} />
      <AppText variant="monoSmall" color="action">
        Service test: {formatMinutesAndSeconds(remainingMs)} left
      </AppText>
    </Row>
  );
}

export function ServiceTestStrip(): ReactElement | null {
  const test = useRecordList(serviceTestStore).find(({ isRunning }) => isRunning);
  return test ? <Countdown endsAt={getPlannedEnd(test)} /> : null;
}

const useStyles = createStyleHook((palette) => ({
  strip: {
    justifyContent: 'center',
    marginBottom: SPACE.x1,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x1,
    backgroundColor: palette.actionTint,
  },
}));
