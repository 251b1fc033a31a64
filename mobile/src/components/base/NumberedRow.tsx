import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

const BADGE_SIZE = 26;

export function NumberedRow({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.badge}>
        <AppText variant="monoSmall" color="action">
          {number}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: SPACE.x2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.actionTint,
  },
}));
