import { orderBy, xor } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Row } from '../../components/base/Layout';
import { RecyclingList } from '../../components/base/RecyclingList';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { TerminalLogRow } from '../../components/logs/TerminalLogRow';
import { getUserMessage } from '../../domain/errors';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useLogImport } from '../../hooks/useLogImport';
import { selectLiveDriver, useLinkStore } from '../../store/terminal/linkStore';
import type { ScreenProps } from '../../types/navigation.types';
import type { LogCalls, TerminalLogEntry } from '../../types/terminal.types';
import { ImportFooter } from './ImportFooter';

const TITLE = 'Logs on the terminal';

interface LogSelectionProps {
  logCalls: LogCalls;
  entries: TerminalLogEntry[];
}

function LogSelection({ logCalls, entries }: LogSelectionProps): ReactElement {
  const serial = useLinkStore(({ identity }) => identity?.serial ?? null);
  const [selection, setSelection] = useState<TerminalLogEntry[]>([]);
  const startImport = useLogImport();
  const isAllSelected = selection.length === entries.length;
  const inputs = selection.map((entry) => ({
    name: entry.name,
    openSource: async () => logCalls.openLog(entry),
  }));
  return (
    <Screen
      title={TITLE}
      subtitle={serial ?? undefined}
      isScrollable={false}
      isSingleColumn
      footer={
        <ImportFooter
          label={inputs.length > 1 ? `Download ${inputs.length} logs` : 'Download log'}
          icon="download"
          isDisabled={inputs.length === 0}
          onPress={() => startImport(inputs, serial)}
        />
      }
    >
      <RecyclingList
        data={entries}
        ListHeaderComponent={
          <Row isSpread>
            <AppText variant="caption" color="textSecondary">
              Several join into one timeline.
            </AppText>
            <Button
              label={isAllSelected ? 'Select none' : 'Select all'}
              variant="plain"
              onPress={() => setSelection(isAllSelected ? [] : entries)}
            />
          </Row>
        }
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <TerminalLogRow
            entry={item}
            isSelected={selection.includes(item)}
            onToggle={() => setSelection(xor(selection, [item]))}
          />
        )}
      />
    </Screen>
  );
}

function LogListLoader({ logCalls }: { logCalls: LogCalls }): ReactElement {
  const listing = useLoadedValue(
    useCallback(
      async () => orderBy(await logCalls.listLogs(), ['modifiedAt'], ['desc']),
      [logCalls],
    ),
  );
  if (listing.status === 'ready' && listing.value.length > 0) {
    return <LogSelection logCalls={logCalls} entries={listing.value} />;
  }
  return (
    <Screen title={TITLE}>
      {listing.status === 'loading' && <SkeletonCards />}
      {listing.status === 'failed' && (
        <EmptyState
          icon="alert-triangle"
          title="Could not list the logs"
          hint={getUserMessage(listing.error)}
          action={{ label: 'Retry', onPress: listing.retry }}
        />
      )}
      {listing.status === 'ready' && (
        <EmptyState
          icon="file-text"
          title="The terminal has no logs yet"
          hint="Leave it running for a while, then come back."
        />
      )}
    </Screen>
  );
}

export function TerminalLogsScreen({ navigation }: ScreenProps<'TerminalLogs'>): ReactElement {
  const driver = useLinkStore(selectLiveDriver);
  if (driver?.logs) {
    return <LogListLoader logCalls={driver.logs} />;
  }
  return (
    <Screen title={TITLE}>
      {driver ? (
        <EmptyState
          icon="file-text"
          title="This terminal does not list its logs"
          hint={`Download them from its own web page at ${driver.baseUrl}, then import the files.`}
          action={{ label: 'Back to Logs', onPress: navigation.goBack }}
        />
      ) : (
        <EmptyState
          icon="wifi-off"
          title="No terminal connected"
          hint="Join the terminal’s Wi-Fi to see its logs."
          action={{ label: 'Connect terminal', onPress: () => navigation.navigate('Connect') }}
        />
      )}
    </Screen>
  );
}
