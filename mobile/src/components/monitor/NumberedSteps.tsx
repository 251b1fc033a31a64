import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Layout';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {steps.map((step, index) => (
        <Row key={step}>
          <View style={styles.badge}>
            <AppText variant="monoSmall" color="action">
              {index + 1}
            </AppText>
          </View>
          <AppText>{step}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    minWidth: 26,
    alignItems: 'center',
    padding: SPACE.x1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.actionTint,
  },
}));
