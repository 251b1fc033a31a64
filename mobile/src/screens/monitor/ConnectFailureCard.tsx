import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Column } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { getUserMessage } from '../../domain/errors';
import { UNKNOWN_VALUE } from '../../domain/format/units';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePermission } from '../../hooks/usePermission';
import { isLinkError, TerminalError } from '../../services/terminal/terminalError';
import type { WifiInfo } from '../../types/ports.types';
import { PermissionBanner } from '../common/PermissionBanner';

const SSID_REASON = 'The phone shows its Wi-Fi name only to apps with precise location access.';

export interface ConnectFailure {
  address: string;
  error: unknown;
}

interface ConnectFailureCardProps extends ConnectFailure {
  wifiInfo: WifiInfo | null;
}

export function ConnectFailureCard({
  address,
  error,
  wifiInfo,
}: ConnectFailureCardProps): ReactElement {
  const navigation = useAppNavigation();
  const location = usePermission('location');
  const isOffWifi = wifiInfo?.isConnected === false;
  const isSsidHidden = wifiInfo?.isConnected === true && wifiInfo.ssid === null;
  const cause = isOffWifi && isLinkError(error) ? new TerminalError('noWifi') : error;
  const missingValue = isOffWifi ? 'None' : UNKNOWN_VALUE;
  const topic = isOffWifi ? 'noWifi' : 'noTerminal';
  return (
    <Column>
      <Banner tone="fault" title="Could not connect" message={getUserMessage(cause)} />
      <ListGroup footnote={isSsidHidden && location.state === 'granted' ? SSID_REASON : undefined}>
        <ListRow label="Wi-Fi (SSID)" value={wifiInfo?.ssid ?? missingValue} />
        <ListRow label="Phone’s IP address" value={wifiInfo?.ipAddress ?? missingValue} />
        <ListRow label="Address tried" value={address} />
        <ListRow
          label="Troubleshoot"
          onPress={() => navigation.navigate('Troubleshooting', { topic })}
        />
      </ListGroup>
      {isSsidHidden && location.state === 'notAsked' && (
        <Banner
          icon="map-pin"
          message={SSID_REASON}
          action={{ label: 'Show the Wi-Fi name', onPress: location.request }}
        />
      )}
      {isSsidHidden && <PermissionBanner name="location" message={SSID_REASON} />}
    </Column>
  );
}
