import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { getSerialLabel } from '../../domain/readings/terminalLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTerminalConnected } from '../../hooks/useIsTerminalConnected';
import { requestConfirmation } from '../../store/system/dialogStore';
import { confirmAndRebootTerminal } from '../../store/terminal/terminalCommands';
import { disconnectTerminal } from '../../store/terminal/terminalConnection';
import { useLinkStore } from '../../store/terminal/linkStore';

async function confirmAndDisconnect(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Disconnect this terminal?',
    message: 'Live readings stop and its password is forgotten. The terminal keeps running.',
    confirmLabel: 'Disconnect now',
  });
  if (isConfirmed) {
    await disconnectTerminal();
  }
}

export function TerminalGroup({ isAdvanced }: { isAdvanced: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const driver = useLinkStore((state) => state.driver);
  const identity = useLinkStore((state) => state.identity);
  const isConnected = useIsTerminalConnected();
  const [requestReboot] = useAsyncAction(confirmAndRebootTerminal, 'The reboot is not confirmed');
  const [requestDisconnect] = useAsyncAction(confirmAndDisconnect, 'Could not forget the terminal');
  const isReadOnly = driver !== null && !driver.rebootTerminal;
  const commandProps = {
    isDisabled: !isConnected,
    hint: isConnected ? undefined : 'Needs a connected terminal',
  };

  return (
    <ListGroup title="Terminal">
      <ListRow
        icon="radio"
        label={identity ? 'Change terminal' : 'Connect terminal'}
        hint={identity ? getSerialLabel(identity) : undefined}
        onPress={() => navigation.navigate('Connect')}
      />
      {isAdvanced && !isReadOnly && (
        <ListRow
          {...commandProps}
          icon="wifi"
          label="Connection box Wi-Fi"
          onPress={() => navigation.navigate('WifiSettings')}
        />
      )}
      {isAdvanced && !isReadOnly && (
        <ListRow
          {...commandProps}
          icon="power"
          tone="fault"
          label="Reboot"
          onPress={requestReboot}
        />
      )}
      {identity && (
        <ListRow
          icon="x-circle"
          tone="neutral"
          label="Disconnect"

          accessory={null}
          onPress={requestDisconnect}
        />
      )}
    </ListGroup>
  );
}
