import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../../types/theme.types';
import { CardWithFooter } from '../base/CardWithFooter';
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
    <CardWithFooter footnote={footnote} footerAction={footerAction}>
      <ListRow label={title} hint={hint} icon={icon} onPress={onOpen} />
    </CardWithFooter>
  );
}
