import { Icon } from '@boresight/mobile/src/components/base/Icon';
import { createStyleHook, RADIUS, SPACE, ThemeContext } from '@boresight/mobile/src/theme';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { APP_PATH, type SampleFile } from '../devApi';
import { ControlPanel } from './ControlPanel';
import { FilePicker, interceptFileInputs } from './FilePicker';
import { SystemNotice } from './SystemNotice';

const SIDE_BY_SIDE_MIN_WIDTH = 920;
const BEZEL_WIDTH = 8;

interface DevPageProps {
  terminalAddress: string;
  samples: SampleFile[];
}

function PhoneWithPanel({ terminalAddress, samples }: DevPageProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [fileInput, setFileInput] = useState<HTMLInputElement>();

  function handleAppLoad(): void {
    setFileInput(undefined);
    if (frameRef.current?.contentDocument) {
      interceptFileInputs(frameRef.current.contentDocument, setFileInput);
    }
  }

  return (
    <View style={isWide ? styles.widePage : styles.flexible}>
      <View style={isWide ? styles.phone : styles.flexible}>
        <iframe
          ref={frameRef}
          title="Boresight"
          src={APP_PATH}
          onLoad={handleAppLoad}
          style={{ flex: 1, border: 0 }}
        />
        {fileInput && (
          <View role="dialog" aria-label="System picker" style={StyleSheet.absoluteFill}>
            <FilePicker
              input={fileInput}
              samples={samples}
              onClose={() => setFileInput(undefined)}
            />
          </View>
        )}
        <SystemNotice />
      </View>
      {isWide || isPanelOpen ? (
        <View role="complementary" style={isWide ? styles.panel : StyleSheet.absoluteFill}>
          <ControlPanel
            terminalAddress={terminalAddress}
            samples={samples}
            getAppWindow={() => frameRef.current?.contentWindow}
            onClose={isWide ? undefined : () => setIsPanelOpen(false)}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          onPress={() => setIsPanelOpen(true)}
          style={styles.panelHandle}
        >
          <Icon name="chevron-left" color="onAction" size={SPACE.x4} />
        </Pressable>
      )}
    </View>
  );
}

/** The app in a frame of phone size, so that its window dimensions and modals are a phone's. */
export function DevPage(props: DevPageProps): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeContext value={useColorScheme() === 'dark' ? 'night' : 'daylight'}>
        <PhoneWithPanel {...props} />
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook((palette) => {
  const column = { height: '100%', maxHeight: 844 + 2 * BEZEL_WIDTH, overflow: 'hidden' } as const;
  return {
    flexible: { flex: 1 },
    widePage: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.x6,
      padding: SPACE.x4,
      backgroundColor: palette.inset,
    },
    phone: {
      ...column,
      width: 390 + 2 * BEZEL_WIDTH,
      borderWidth: BEZEL_WIDTH,
      borderRadius: RADIUS.sheet + BEZEL_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.page,
    },
    panel: {
      ...column,
      width: 440,
      borderWidth: 1,
      borderRadius: RADIUS.card,
      borderColor: palette.divider,
    },
    // As narrow as the app's page margin, so it covers no content.
    panelHandle: {
      position: 'absolute',
      top: '45%',
      right: 0,
      paddingVertical: SPACE.x6,
      borderTopLeftRadius: RADIUS.control,
      borderBottomLeftRadius: RADIUS.control,
      backgroundColor: palette.action,
    },
  };
});
