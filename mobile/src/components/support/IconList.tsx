import type { ReactElement } from 'react';
import type { IconName } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Section } from '../base/ListGroup';

interface IconListProps {
  title: string;
  icon: IconName;
  items: readonly string[];
}

export function IconList({ title, icon, items }: IconListProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {items.map((item) => (
          <Row key={item}>
            <Icon name={icon} color="action" size={18} />
            <AppText>{item}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
