import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const DETAIL_LINKS = [
  { route: 'PositioningDetail', icon: 'move', label: 'Positioning detail' },
  { route: 'AntennaDetail', icon: 'radio', label: 'Antenna detail' },
  { route: 'EquipmentInformation', icon: 'cpu', label: 'Equipment information' },
] as const;

export function TerminalDetailLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="Terminal">
      {DETAIL_LINKS.map(({ route, ...row }) => (
        <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
      ))}
    </ListGroup>
  );
}
