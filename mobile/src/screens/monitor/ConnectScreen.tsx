import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card, Divider } from '../../components/base/Card';
import { FormField } from '../../components/base/FormField';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { NumberedSteps } from '../../components/base/NumberedSteps';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWifiInfo } from '../../hooks/useWifiInfo';
import { getPorts } from '../../services/ports.service';
import { NO_CREDENTIALS } from '../../services/storage/terminalCredentials.service';
import { terminalAddressSchema } from '../../services/terminal/terminalAddress';
import { hasErrorCode } from '../../services/terminal/terminalError';
import {
  buildSavedRequest,
  connectTerminal,
  getLastTerminal,
} from '../../store/terminal/terminalConnection';
import type { ScreenProps } from '../../types/navigation.types';
import type { WifiInfo } from '../../types/ports.types';
import { ConnectFailureCard, type ConnectFailure } from './ConnectFailureCard';

const connectFormSchema = z.object({
  address: terminalAddressSchema,
  username: z.string().trim(),
  password: z.string(),
});

const CONNECT_STEPS = [
  'Switch the terminal on and let it start.',
  'Join its Wi-Fi in the phone’s settings.',
  'If the phone warns that there is no internet, stay connected.',
];

function describeWifi({ isConnected, ssid }: WifiInfo): string {
  return isConnected ? `This phone is on ${ssid ?? 'Wi-Fi'}` : 'This phone is not on Wi-Fi';
}

function ConnectInstructions({ wifiInfo }: { wifiInfo: WifiInfo | null }): ReactElement {
  return (
    <Card>
      <NumberedSteps steps={CONNECT_STEPS} />
      <Divider />
      <Row>
        <Icon
          name={wifiInfo?.isConnected === false ? 'wifi-off' : 'wifi'}
          color="action"
          size={24}
        />
        <AppText variant="strong">{wifiInfo ? describeWifi(wifiInfo) : 'Checking Wi-Fi…'}</AppText>
      </Row>
    </Card>
  );
}

export function ConnectScreen({ navigation }: ScreenProps<'Connect'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [wifiInfo, refreshWifiInfo] = useWifiInfo();
  const [failure, setFailure] = useState<ConnectFailure | null>(null);
  const { control, handleSubmit, reset } = useSchemaForm(connectFormSchema, {
    ...NO_CREDENTIALS,
    address: getLastTerminal()?.ipAddress ?? getPorts().config.terminalAddress,
  });

  useEffect(() => {
    const lastTerminal = getLastTerminal();
    if (lastTerminal) {
      void buildSavedRequest(lastTerminal).then((saved) => reset(saved, { keepDirtyValues: true }));
    }
  }, [reset]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  const [submitForm, isConnecting] = useAsyncAction(
    handleSubmit(async (request) => {
      Keyboard.dismiss();
      try {
        await connectTerminal(request);
      } catch (error) {
        refreshWifiInfo();
        setFailure({ address: request.address, error });
        return;
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
    'Could not connect',
  );

  const fieldProps = {
    control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'go',
    onSubmitEditing: () => submitForm(),
  } as const;

  return (
    <Screen
      title="Connect terminal"
      scrollRef={scrollRef}
      footer={
        <Button label={failure ? 'Retry' : 'Connect'} isBusy={isConnecting} onPress={submitForm} />
      }
    >
      <Panes>
        {failure ? (
          <ConnectFailureCard {...failure} wifiInfo={wifiInfo} />
        ) : (
          <ConnectInstructions wifiInfo={wifiInfo} />
        )}
        <>
          <FormField
            {...fieldProps}
            name="address"
            label="Terminal address"
            keyboardType="numbers-and-punctuation"
            isMonospace
          />
          <FormField
            {...fieldProps}
            name="password"
            label="Terminal password"
            hint="Only if the terminal has one. It stays on this phone."
            secureTextEntry
          />
          {hasErrorCode(failure?.error, 'passwordRequired', 'passwordRejected') && (
            <FormField
              {...fieldProps}
              name="username"
              label="User name"
              hint="Leave empty for admin."
            />
          )}
          <AppText variant="caption" color="textSecondary">
            OneWeb terminals (Intellian, Hughes) connect read-only. That driver is built from public
            monitoring clients and is untried on hardware.
          </AppText>
        </>
      </Panes>
    </Screen>
  );
}
