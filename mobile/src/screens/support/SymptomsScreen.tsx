import type { ReactElement } from 'react';
import { Grid } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import { detectSymptoms } from '../../domain/support/symptomDetection';
import { groupSymptomIds } from '../../domain/support/troubleshootingTree';
import { useLatestReading } from '../../hooks/useLatestReading';
import { useWifiInfo } from '../../hooks/useWifiInfo';
import { useListColumnCount } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import type { Tone } from '../../types/theme.types';
import type { SymptomId } from '../../types/troubleshooting.types';
import { LiveStatusRow } from './LiveStatusRow';

export function SymptomsScreen({ navigation }: ScreenProps<'Symptoms'>): ReactElement {
  const { reading, staleAge } = useLatestReading();
  const columnCount = useListColumnCount();
  const [wifiInfo] = useWifiInfo();
  const isOffWifi = wifiInfo?.isConnected === false;
  const detectedIds = detectSymptoms(staleAge === null ? reading : null, isOffWifi);

  function renderRow(topic: SymptomId, tone: Tone): ReactElement {
    const { title, icon } = SYMPTOMS[topic];
    return (
      <ListRow
        key={topic}
        label={title}
        icon={icon}
        tone={tone}
        onPress={() => navigation.navigate('Troubleshooting', { topic })}
      />
    );
  }

  return (
    <Screen title="Troubleshooting" toolbar={<LiveStatusRow />}>
      <ListGroup title="Seen now">
        {detectedIds.map((symptomId) => renderRow(symptomId, 'caution'))}
        {detectedIds.length === 0 && (
          <ListRow label="No fault in the readings" icon="check-circle" tone="good" />
        )}
      </ListGroup>
      <Grid columnCount={columnCount} gap="x4">
        {groupSymptomIds().map(([group, symptomIds]) => (
          <ListGroup key={group} title={group}>
            {symptomIds.map((symptomId) => renderRow(symptomId, 'action'))}
          </ListGroup>
        ))}
      </Grid>
    </Screen>
  );
}
