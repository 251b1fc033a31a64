import { wifiSettingsSchema } from '@boresight/shared/terminalApi';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { FormField } from '../../components/base/FormField';
import { NumberedSteps } from '../../components/base/NumberedSteps';
import { Screen } from '../../components/base/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNetworkSettings } from '../../hooks/useNetworkSettings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestConfirmation } from '../../store/system/dialogStore';
import { changeWifiSettings } from '../../store/terminal/terminalCommands';
import { useLinkStore } from '../../store/terminal/linkStore';
import type { ScreenProps } from '../../types/navigation.types';
import type { WifiSettings } from '../../types/terminal.types';
import { CopyableValues } from '../common/CopyableValues';

const TITLE = 'Connection box Wi-Fi';

const FIELD_PROPS = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface SentSettings extends WifiSettings {
  isAcknowledged: boolean;
}

function RejoinHelp({ ssid, passphrase, isAcknowledged }: SentSettings): ReactElement {
  return (
    <>
      {isAcknowledged ? (
        <Banner tone="good" title="Wi-Fi changed" message="Every device must now join again." />
      ) : (
        <Banner
          tone="caution"
          title="The link dropped before the terminal confirmed"
          message={`If ${ssid} does not accept the new password, join the old Wi-Fi and try again.`}
        />
      )}
      <Card>
        <NumberedSteps
          steps={[
            'Tap the password below to copy it.',
            `In the phone’s Wi-Fi settings, join ${ssid}.`,
            'Come back. Boresight reconnects by itself.',
          ]}
        />
      </Card>
      <CopyableValues
        title="New Wi-Fi"
        values={[
          { label: 'Network name', value: ssid },
          { label: 'Password', value: passphrase },
        ]}
      />
    </>
  );
}

export function WifiSettingsScreen({ navigation }: ScreenProps<'WifiSettings'>): ReactElement {
  const [network] = useNetworkSettings(useLinkStore(({ driver }) => driver));
  const currentSsid = network?.settings?.wifiSsid ?? '';
  const [sentSettings, setSentSettings] = useState<SentSettings | null>(null);
  const { control, handleSubmit, reset, formState } = useSchemaForm(wifiSettingsSchema, {
    ssid: '',
    passphrase: '',
  });
  useDiscardGuard(formState.isDirty && !sentSettings);

  useEffect(() => {
    reset({ ssid: currentSsid, passphrase: '' }, { keepDirtyValues: true });
  }, [currentSsid, reset]);

  const [submitSettings, isSending] = useAsyncAction(
    handleSubmit(async (settings) => {
      const isConfirmed = await requestConfirmation({
        title: 'Change the Wi-Fi?',
        message: `Every device, this phone too, is disconnected and must join ${settings.ssid} with the new password.`,
        confirmLabel: 'Change now',
        isDestructive: true,
      });
      if (isConfirmed) {
        setSentSettings({ ...settings, isAcknowledged: await changeWifiSettings(settings) });
      }
    }),
    'Could not change the Wi-Fi',
  );

  if (sentSettings) {
    return (
      <Screen
        title={TITLE}
        isSingleColumn
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <RejoinHelp {...sentSettings} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isSingleColumn
      footer={<Button label="Change Wi-Fi" isBusy={isSending} onPress={submitSettings} />}
    >
      <FormField {...FIELD_PROPS} control={control} name="ssid" label="Network name (SSID)" />
      <FormField
        {...FIELD_PROPS}
        control={control}
        name="passphrase"
        label="New Wi-Fi password"
        hint="8 to 63 characters. Boresight does not keep it."
        secureTextEntry
      />
    </Screen>
  );
}
