import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EphemerisRow } from '../common/EphemerisRow';
import { UploadsRow } from '../common/UploadsRow';

export function WorkGroup(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="Work">
      <ListRow icon="award" label="Warranties" onPress={() => navigation.navigate('Warranties')} />
      <EphemerisRow />
      <UploadsRow />
      <ListRow icon="hard-drive" label="Storage" onPress={() => navigation.navigate('Storage')} />
    </ListGroup>
  );
}
