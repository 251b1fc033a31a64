import type { ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import {
  describeEphemerisFile,
  listEphemerisNotes,
} from '../../components/commission/EphemerisFileCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedEphemeris } from '../../hooks/useSelectedEphemeris';

export function EphemerisRow(): ReactElement {
  const navigation = useAppNavigation();
  const { file, nowMs } = useSelectedEphemeris();
  const hasWarning = file !== undefined && listEphemerisNotes(file, nowMs).length > 0;
  const description = file ? describeEphemerisFile(file) : 'Get it before you go on site';
  return (
    <ListRow
      icon={hasWarning ? 'alert-triangle' : 'globe'}
      tone={hasWarning ? 'caution' : 'action'}
      label="Ephemeris file"
      hint={hasWarning ? 'Check it before you go on site' : description}
      onPress={() => navigation.navigate('EphemerisFiles')}
    />
  );
}
