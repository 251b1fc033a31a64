import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TARGET_SIZE } from '../../theme';
import type { IconName } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Row } from '../base/Layout';
import { ListRow } from '../base/ListRow';

interface LogCardProps {
  title: string;
  hint: string;
  icon: IconName;
  footnote: string;
  footerAction?: ReactNode;
  onOpen: () => void;
}

export function LogCard(props: LogCardProps): ReactElement {
  const { title, hint, icon, footnote, footerAction, onOpen } = props;
  return (
    <Card style={styles.card}>
      <ListRow label={title} hint={hint} icon={icon} onPress={onOpen} />
      <Divider />
      <Row style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
        {footerAction}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: SPACE.x3 },
  footer: {
    justifyContent: 'space-between',
    minHeight: TARGET_SIZE.standard,
    paddingLeft: SPACE.x4,
    paddingRight: SPACE.x1,
  },
});
