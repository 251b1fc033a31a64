import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { Section } from '../../components/base/ListGroup';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { DrawingView } from '../../components/charts/DrawingView';
import { ServiceStageList } from '../../components/monitor/ServiceStageList';
import { WIDGETS } from '../../constants/widgets';
import { LARGE_DIAL } from '../../domain/gauges/dial';
import { summarizeWidget } from '../../domain/widgets/widgetSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWidgetInputs } from '../../hooks/useWidgetInputs';
import { useIsNarrow } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import type { WidgetId, WidgetInputs, WidgetSummary } from '../../types/widget.types';
import { TerminalDetailLinks } from './TerminalDetailLinks';
import { WidgetHistory } from './WidgetHistory';

interface NextStepButtonProps {
  widgetId: WidgetId;
  inputs: WidgetInputs;
  summary: WidgetSummary;
}

function NextStepButton({ widgetId, inputs, summary }: NextStepButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { blockage, offlineReason } = inputs;
  if (widgetId === 'obstructions' && blockage) {
    const { installationId } = blockage;
    return (
      <Button
        label="Obstruction analysis"
        variant="secondary"
        onPress={() => navigation.navigate('ObstructionAnalysis', { installationId })}
      />
    );
  }
  if (widgetId === 'obstructions') {
    return (
      <Button
        label="Survey the sky"
        variant="secondary"
        onPress={() => navigation.navigate('Surveys')}
      />
    );
  }
  if (widgetId === 'service' && offlineReason) {
    return (
      <Button
        label="Troubleshoot"
        onPress={() => navigation.navigate('Troubleshooting', { offlineReason })}
      />
    );
  }
  if (widgetId === 'temperature' && (summary.tone === 'caution' || summary.tone === 'fault')) {
    return (
      <Button
        label="Troubleshoot"
        onPress={() => navigation.navigate('Troubleshooting', { topic: 'heat' })}
      />
    );
  }
  return null;
}

export function WidgetDetailScreen({ route }: ScreenProps<'WidgetDetail'>): ReactElement {
  const { widgetId } = route.params;
  const { label, explanation } = WIDGETS[widgetId];
  const { inputs, staleAge } = useWidgetInputs();
  const isNarrow = useIsNarrow();
  if (!inputs) {
    return (
      <Screen title={label}>
        <SkeletonCards />
      </Screen>
    );
  }
  const summary = summarizeWidget(widgetId, inputs, staleAge, LARGE_DIAL);
  return (
    <Screen title={label}>
      <Panes>
        <>
          <Card edgeTone={summary.tone}>
            <Row gap="x2" style={styles.summary}>
              <Column gap="x1" style={[styles.value, isNarrow && styles.fullWidth]}>
                <AppText variant="reading" selectable>
                  {summary.value}
                </AppText>
                <AppText variant="strong" color={summary.tone}>
                  {summary.caption}
                </AppText>
              </Column>
              <View style={styles.picture}>
                <DrawingView drawing={summary.drawing} />
              </View>
            </Row>
            <NextStepButton widgetId={widgetId} inputs={inputs} summary={summary} />
          </Card>
          <WidgetHistory widgetId={widgetId} />
        </>
        <>
          <Section title="What it means">
            <Card>
              <AppText>{explanation}</AppText>
            </Card>
          </Section>
          {widgetId === 'service' && (
            <ServiceStageList reading={inputs.reading} staleAge={staleAge} />
          )}
          <TerminalDetailLinks />
        </>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', justifyContent: 'center' },
  value: { flexGrow: 1, flexBasis: 126 },
  fullWidth: { flexBasis: '100%' },
  picture: { flexGrow: 1, flexBasis: 160, maxWidth: LARGE_DIAL.size },
});
