import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Column } from './Layout';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="action" style={styles.label}>
      {title}
    </AppText>
  );
}

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <Column gap="x2">
      {title !== undefined && <SectionTitle title={title} />}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

/** A section whose children are rows, with a divider between them. */
export function ListGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.x1 },
  group: { gap: 0, padding: 0, borderRadius: RADIUS.group },
});
