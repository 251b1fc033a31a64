import { Banner } from '@boresight/mobile/src/components/base/Banner';
import { SPACE } from '@boresight/mobile/src/theme';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SystemRequest } from '../appBridge';

/** Stands in for the phone's share sheet and its Settings app. */
export function SystemNotice(): ReactNode {
  const [request, setRequest] = useState<SystemRequest>();

  useEffect(() => {
    const showRequest = (event: CustomEvent<SystemRequest>): void => setRequest(event.detail);
    window.addEventListener('systemrequest', showRequest);
    return () => window.removeEventListener('systemrequest', showRequest);
  }, []);

  const dismissNotice = (): void => setRequest(undefined);
  return (
    <View style={styles.notice}>
      {request?.kind === 'shareText' && (
        <Banner
          icon="share"
          title="Simulated share sheet"
          message={request.text}
          action={{
            label: 'Copy',
            onPress: () => navigator.clipboard.writeText(request.text).then(dismissNotice),
          }}
          onDismiss={dismissNotice}
        />
      )}
      {request?.kind === 'openAppSettings' && (
        <Banner
          icon="settings"
          title="A phone opens its Settings here"
          message="Change permissions on the dev panel’s Phone page."
          onDismiss={dismissNotice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: SPACE.x3, right: SPACE.x3, left: SPACE.x3 },
});
