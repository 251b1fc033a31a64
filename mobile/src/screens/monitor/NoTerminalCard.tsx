import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { EmptyState } from '../../components/base/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLinkStore } from '../../store/terminal/linkStore';

export function NoTerminalCard(): ReactElement {
  const navigation = useAppNavigation();
  const isSearching = useLinkStore(({ linkState }) => linkState === 'searching');
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="radio"
        title={isSearching ? 'Looking for your last terminal…' : 'No terminal connected'}
        hint="Join the terminal’s Wi-Fi to see its signal, tilt and service live."
        action={{
          label: 'Connect terminal',
          icon: 'wifi',
          variant: 'secondary',
          onPress: () => navigation.navigate('Connect'),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 0 },
});
