import type { ReactElement } from 'react';
import { listServiceStages } from '../../domain/readings/serviceStages';
import type { Reading } from '../../types/reading.types';
import { Icon } from '../base/Icon';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';

interface ServiceStageListProps {
  reading: Reading;
  staleAge: string | null;
}

export function ServiceStageList({ reading, staleAge }: ServiceStageListProps): ReactElement {
  const isLive = staleAge === null;
  return (
    <ListGroup title={isLive ? 'The terminal reports' : `Reported ${staleAge}`}>
      {listServiceStages(reading).map(({ name, label, tone, icon }) => (
        <ListRow
          key={name}
          label={name}
          value={label}
          accessory={<Icon name={icon} color={isLive ? tone : 'neutral'} />}
        />
      ))}
    </ListGroup>
  );
}
