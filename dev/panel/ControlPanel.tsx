import { Button, IconButton } from '@boresight/mobile/src/components/base/Button';
import { Screen } from '@boresight/mobile/src/components/base/Screen';
import { SegmentedControl } from '@boresight/mobile/src/components/base/SegmentedControl';
import { useState, type ReactElement } from 'react';
import type { SampleFile } from '../devApi';
import { updateDeviceSettings, useDeviceStore } from '../device/deviceStore';
import { ChoiceGroups } from './ChoiceGroups';
import { DEVICE_CHOICE_GROUPS } from './deviceChoices';
import { StandInTab } from './StandInTab';
import { StartTab } from './StartTab';

const TAB_OPTIONS = ['Start', 'Terminal', 'Phone'].map((label) => ({ label, value: label }));

interface ControlPanelProps {
  terminalAddress: string;
  samples: SampleFile[];
  getAppWindow: () => Window | null | undefined;
  onClose?: () => void;
}

export function ControlPanel({
  terminalAddress,
  samples,
  getAppWindow,
  onClose,
}: ControlPanelProps): ReactElement {
  const [tab, setTab] = useState('Start');
  const deviceSettings = useDeviceStore();
  return (
    <Screen
      title="Dev panel"
      headerActions={
        <>
          <Button
            label="Restart app"
            icon="refresh-cw"
            variant="plain"
            onPress={() => getAppWindow()?.location.reload()}
          />
          {onClose && <IconButton label="Close the dev panel" icon="x" onPress={onClose} />}
        </>
      }
      toolbar={
        <SegmentedControl label="Panel page" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      }
    >
      {tab === 'Start' && (
        <StartTab
          samples={samples}
          onSignIn={async (credentials) => getAppWindow()?.appBridge?.signIn(credentials)}
        />
      )}
      {tab === 'Terminal' && <StandInTab terminalAddress={terminalAddress} />}
      {tab === 'Phone' && (
        <ChoiceGroups
          groups={DEVICE_CHOICE_GROUPS}
          settings={deviceSettings}
          onChange={updateDeviceSettings}
        />
      )}
    </Screen>
  );
}
