import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { ListGroup, Section } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { listNetworkValues } from '../../domain/readings/valueGroups';
import { useNetworkSettings } from '../../hooks/useNetworkSettings';
import { selectLiveDriver, useLinkStore } from '../../store/terminal/linkStore';
import { CopyableValues } from '../common/CopyableValues';
import { TerminalPageButton } from '../common/TerminalPageButton';

const TITLE = 'Network (read-only)';

export function NetworkGroup({ isAdvanced }: { isAdvanced: boolean }): ReactElement {
  const driver = useLinkStore(selectLiveDriver);
  const [result, loadSettings] = useNetworkSettings(driver);
  if (driver && !driver.getNetworkSettings) {
    return (
      <Section title={TITLE}>
        <Card>
          <AppText>This terminal does not report its network settings.</AppText>
          {isAdvanced && <AppText>Change its Wi-Fi, or reboot it, on its own page.</AppText>}
          {isAdvanced && <TerminalPageButton />}
        </Card>
      </Section>
    );
  }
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
        <ListRow label={driver ? 'Reading…' : 'Connect a terminal to see its network.'} />
      )}
    </ListGroup>
  );
}
