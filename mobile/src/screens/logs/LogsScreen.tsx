import { orderBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Column } from '../../components/base/Layout';
import { ListGroup, SectionTitle } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLogImport } from '../../hooks/useLogImport';
import { useRecordList } from '../../hooks/useRecords';
import { pickLogInputs } from '../../services/logs/logFiles.service';
import { logStore } from '../../store/logs/logStore';
import { terminalRecordStore } from '../../store/terminal/terminalRecordStore';
import { selectLiveDriver, useLinkStore } from '../../store/terminal/linkStore';
import type { ScreenProps } from '../../types/navigation.types';
import { ImportFooter } from './ImportFooter';
import { ImportedLogCard, ReadingsCard } from './LogListCards';

export function LogsScreen({ navigation }: ScreenProps<'Logs'>): ReactElement {
  const logs = useRecordList(logStore);
  const terminals = useRecordList(terminalRecordStore);
  const isConnected = useLinkStore(selectLiveDriver) !== null;
  const items = useMemo(
    () =>
      orderBy(
        [...logs, ...terminals.filter(({ savedPointCount }) => savedPointCount > 0)],
        [(item) => ('importedAt' in item ? item.importedAt : item.lastSeen)],
        ['desc'],
      ),
    [logs, terminals],
  );
  const startImport = useLogImport();
  const [pickFiles, isPicking] = useAsyncAction(
    async () => startImport(await pickLogInputs(), null),
    'Could not open the files',
  );

  return (
    <Screen
      title="Logs"
      isScrollable={false}
      footer={
        <ImportFooter
          label="Import log files"
          icon="folder"
          isBusy={isPicking}
          onPress={pickFiles}
        />
      }
    >
      <CardList
        items={items}
        renderCard={(item) =>
          'importedAt' in item ? <ImportedLogCard log={item} /> : <ReadingsCard terminal={item} />
        }
        header={
          <Column gap="x4">
            <ListGroup>
              <ListRow
                icon="download"
                label="Logs on the terminal"
                hint={isConnected ? 'Download them over its Wi-Fi' : 'No terminal connected'}
                onPress={() => navigation.navigate('TerminalLogs')}
              />
            </ListGroup>
            {items.length > 0 && <SectionTitle title="On this phone" />}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="activity"
            title="No logs yet"
            hint="Open one from the terminal or from a file. Boresight charts it, and looks for outages, overheating and obstructions."
          />
        }
      />
    </Screen>
  );
}
