import type { ReactElement } from 'react';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import {
  listAntennaGroups,
  listEquipmentGroups,
  listPositioningGroups,
} from '../../domain/readings/valueGroups';
import { useLatestReading } from '../../hooks/useLatestReading';
import { useLinkStore } from '../../store/terminal/linkStore';
import type { ValueGroup } from '../../types/widget.types';
import { CopyableValues } from '../common/CopyableValues';
import { NoTerminalCard } from './NoTerminalCard';

interface ValueGroupsScreenProps {
  title: string;
  /** Null until the terminal has responded. */
  groups: ValueGroup[] | null;
  staleAge?: string | null;
}

function ValueGroupsScreen({ title, groups, staleAge }: ValueGroupsScreenProps): ReactElement {
  const hasTerminal = useLinkStore(({ identity }) => identity !== null);
  const placeholder = hasTerminal ? <SkeletonCards /> : <NoTerminalCard />;
  const [firstGroup, ...otherGroups] = (groups ?? []).map((group) => (
    <CopyableValues key={group.title} {...group} />
  ));
  return (
    <Screen
      title={title}
      subtitle={staleAge ? `Last reading ${staleAge}` : 'Tap a value to copy it'}
    >
      {groups ? (
        <Panes>
          {firstGroup}
          <>{otherGroups}</>
        </Panes>
      ) : (
        placeholder
      )}
    </Screen>
  );
}

export function PositioningDetailScreen(): ReactElement {
  const { reading, staleAge } = useLatestReading();
  const groups = reading && listPositioningGroups(reading);
  return <ValueGroupsScreen title="Positioning detail" groups={groups} staleAge={staleAge} />;
}

export function AntennaDetailScreen(): ReactElement {
  const { reading, staleAge } = useLatestReading();
  const groups = reading && listAntennaGroups(reading);
  return <ValueGroupsScreen title="Antenna detail" groups={groups} staleAge={staleAge} />;
}

export function EquipmentInformationScreen(): ReactElement {
  const identity = useLinkStore((state) => state.identity);
  const groups = identity && listEquipmentGroups(identity);
  return <ValueGroupsScreen title="Equipment information" groups={groups} />;
}
