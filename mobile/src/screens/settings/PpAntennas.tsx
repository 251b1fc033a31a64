import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Grid } from '../../components/base/Layout';
import { Section } from '../../components/base/ListGroup';
import { UNKNOWN_VALUE } from '../../domain/format/units';
import { listPpGroups } from '../../domain/readings/valueGroups';
import { useLatestReading } from '../../hooks/useLatestReading';
import type { TerminalIdentity } from '../../types/terminal.types';

export function PpAntennas({ identity }: { identity: TerminalIdentity }): ReactElement {
  const { reading, staleAge } = useLatestReading();
  const activeIndex = staleAge ? -1 : reading?.antennas.findIndex(({ carriesLink }) => carriesLink);
  return (
    <Section
      title="Antennas (read-only)"
      footnote={staleAge ? `Last reading ${staleAge}` : undefined}
    >
      <Grid columnCount={2}>
        {listPpGroups(identity, reading).map(({ title, values }, index) => (
          <Card
            key={title}
            edgeTone={index === activeIndex ? 'good' : undefined}
            style={styles.card}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {values.map(({ label, value }) => (
              <View key={label}>
                <AppText variant="caption" color="textSecondary">
                  {label}
                </AppText>
                <AppText variant="mono" selectable>
                  {value ?? UNKNOWN_VALUE}
                </AppText>
              </View>
            ))}
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
