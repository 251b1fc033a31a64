import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { listNetworkValues } from '../../domain/readings/valueGroups';
import { useNetworkSettings } from '../../hooks/useNetworkSettings';
import { selectLiveDriver, useTerminalStore } from '../../store/terminalStore';
import type { TerminalDriver } from '../../types/terminal.types';
import { CopyableValues } from '../monitor/CopyableValues';

const TITLE = 'Network (read-only)';

function getPlaceholder(driver: TerminalDriver | null): string {
  if (!driver) {
    return 'Connect a terminal to see its network.';
  }
  return driver.getNetworkSettings
    ? 'Reading…'
    : 'This terminal shows its network on its own page.';
}

export function NetworkGroup(): ReactElement {
  const driver = useTerminalStore(selectLiveDriver);
  const [result, loadSettings] = useNetworkSettings(driver);
  if (result?.settings) {
    return <CopyableValues title={TITLE} values={listNetworkValues(result.settings)} />;
  }
  return (
    <ListGroup title={TITLE}>
      {result ? (
        <ListRow
          icon="refresh-cw"
          tone="caution"
          label="Read again"
          hint={result.errorMessage}
          onPress={loadSettings}
        />
      ) : (
        <ListRow label={getPlaceholder(driver)} />
      )}
    </ListGroup>
  );
}
