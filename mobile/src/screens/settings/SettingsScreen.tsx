import { useState, type ReactElement } from 'react';
import { Section } from '../../components/base/ListGroup';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { useHasAdvancedRole } from '../../hooks/useHasAdvancedRole';
import { useSettings } from '../../hooks/useSettings';
import { updateSettings, type Settings } from '../../store/settings/preferencesStore';
import { showErrorDialog } from '../../store/system/dialogStore';
import { useLinkStore } from '../../store/terminal/linkStore';
import { AccountGroup } from './AccountGroup';
import { NetworkGroup } from './NetworkGroup';
import { PpAntennas } from './PpAntennas';
import { TerminalGroup } from './TerminalGroup';
import { WorkGroup } from './WorkGroup';

const TAB_OPTIONS = [
  { value: 'general', label: 'General' },
  { value: 'pp', label: 'PP type' },
];

const INTERVAL_OPTIONS = [
  { value: 10, label: '10 s' },
  { value: 30, label: '30 s' },
  { value: 60, label: '60 s' },
  { value: 300, label: '5 min' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'daylight', label: 'Daylight' },
  { value: 'night', label: 'Night' },
] as const;

function saveSettings(changes: Partial<Settings>): void {
  updateSettings(changes).catch((error: unknown) =>
    showErrorDialog('Could not save the setting', error),
  );
}

function GeneralSettings(): ReactElement {
  const settings = useSettings();
  const isAdvanced = useHasAdvancedRole();
  return (
    <Panes>
      <>
        <Section
          title="Statistics collection time"
          footnote="How often the terminal is read and recorded."
        >
          <SegmentedControl
            label="Statistics collection time"
            options={INTERVAL_OPTIONS}
            value={settings.statsIntervalSec}
            onChange={(statsIntervalSec) => saveSettings({ statsIntervalSec })}
          />
        </Section>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => saveSettings({ theme })}
          />
        </Section>
        <TerminalGroup isAdvanced={isAdvanced} />
        <NetworkGroup isAdvanced={isAdvanced} />
      </>
      <>
        <WorkGroup />
        <AccountGroup isAdvanced={isAdvanced} />
      </>
    </Panes>
  );
}

export function SettingsScreen(): ReactElement {
  const ppIdentity = useLinkStore(({ identity }) => (identity?.ppType ? identity : null));
  const [tab, setTab] = useState('general');
  return (
    <Screen
      title="Settings"
      toolbar={
        ppIdentity && (
          <SegmentedControl
            label="Settings tab"
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
        )
      }
    >
      {ppIdentity && tab === 'pp' ? <PpAntennas identity={ppIdentity} /> : <GeneralSettings />}
    </Screen>
  );
}
