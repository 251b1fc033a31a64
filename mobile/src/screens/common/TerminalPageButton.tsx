import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLinkStore } from '../../store/terminal/linkStore';

/** Opens the connected terminal's own web page in the browser. */
export function TerminalPageButton(): ReactElement | null {
  const baseUrl = useLinkStore(({ driver }) => driver?.baseUrl);
  const [openUrl] = useAsyncAction(
    (url: string) => Linking.openURL(url),
    'Could not open the browser',
  );
  if (baseUrl === undefined) {
    return null;
  }
  return (
    <Column gap="x1">
      <Button
        label="Open the terminal’s page"
        variant="secondary"
        icon="external-link"
        onPress={() => openUrl(baseUrl)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        If it does not load, switch mobile data off.
      </AppText>
    </Column>
  );
}
