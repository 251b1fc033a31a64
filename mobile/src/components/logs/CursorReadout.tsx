import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANNEL_FORMATS } from '../../domain/logs/logCharts';
import { listChannels } from '../../domain/logs/table/logTable';
import { SPACE } from '../../theme';
import type { LogAnalysis } from '../../types/logAnalysis.types';
import { AppText } from '../base/AppText';
import { Stepper } from './Stepper';

interface CursorReadoutProps {
  analysis: LogAnalysis;
  /** Null when the visible range has no rows. */
  rowIndex: number | null;
  onStep: (direction: -1 | 1) => void;
}

export function CursorReadout({ analysis, rowIndex, onStep }: CursorReadoutProps): ReactElement {
  const { table, intervalMs } = analysis;
  const timeMs = table.timesMs[rowIndex ?? -1];
  const timePattern = intervalMs < 1000 ? 'd MMM, HH:mm:ss.S' : 'd MMM, HH:mm:ss';
  const channels = listChannels(table);
  // Four to a row where three would leave one value alone.
  const minWidth = channels.length % 3 === 1 ? '22%' : '30%';
  return (
    <View role="group" aria-label="Values at the cursor">
      <Stepper
        itemName="row"
        hasPrevious={rowIndex !== 0}
        hasNext={rowIndex !== table.timesMs.length - 1}
        onStep={onStep}
      >
        <AppText variant="mono" isCentered>
          {timeMs === undefined ? 'No rows here' : format(timeMs, timePattern)}
        </AppText>
      </Stepper>
      <View style={styles.values}>
        {channels.map(([channel, values]) => {
          const { label, formatValue } = CHANNEL_FORMATS[channel];
          const value = values[rowIndex ?? -1] ?? NaN;
          return (
            <View key={channel} accessible style={[styles.value, { minWidth }]}>
              <AppText variant="caption" color="textSecondary" isCentered>
                {label}
              </AppText>
              <AppText variant="mono" isCentered>
                {Number.isNaN(value) ? 'None' : formatValue(value)}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.x1 },
  value: { flexGrow: 1, paddingHorizontal: 2 },
});
