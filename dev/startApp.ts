import { createApp } from '@boresight/mobile/src/createApp';
import { SIGNED_IN_GROUPS, SIGNED_OUT_GROUPS } from '@boresight/mobile/src/navigation/routeGroups';
import { signIn } from '@boresight/mobile/src/store/account/accountStore';
import type { AppPorts } from '@boresight/mobile/src/types/ports.types';
import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { DEV_API_PATHS, type DevConfig } from './devApi';
import { useDeviceStore } from './device/deviceStore';
import { simulateCamera } from './device/simulatedCamera';
import { simulateDisk } from './device/simulatedDisk';
import { simulateNetwork } from './device/simulatedNetwork';
import { simulatePermissions } from './device/simulatedPermissions';
import { simulatePosition } from './device/simulatedPosition';
import { simulateTextSize } from './device/simulatedTextSize';
import { browserFiles } from './ports/browserFiles';
import { BrowserPdfView } from './ports/BrowserPdfView';
import { browserPrinter } from './ports/browserPrinter';
import { browserKeychain, browserMediaStore, browserRecordFiles } from './ports/browserStorage';
import { browserSystem } from './ports/browserSystem';
import { browserWifi } from './ports/browserWifi';
import { createEmulatorClients } from './ports/emulatorClients';
import { simulatedSensors } from './sky/simulatedSensors';
import { SimulatedSkyView } from './sky/SimulatedSkyView';

const MIGRATION_NOTICE = 'Finish your open jobs here, then install the new version.';

function createBrowserPorts(devConfig: DevConfig): AppPorts {
  return {
    config: {
      terminalAddress: devConfig.terminalAddress,
      migrationNotice: useDeviceStore.getState().hasMigrationNotice ? MIGRATION_NOTICE : null,
    },
    firebase: createEmulatorClients(devConfig),
    files: browserFiles,
    keychain: browserKeychain,
    mediaStore: browserMediaStore,
    printer: browserPrinter,
    recordFiles: browserRecordFiles,
    sensors: simulatedSensors,
    system: browserSystem,
    views: { PdfView: BrowserPdfView, SkyCameraView: SimulatedSkyView },
    wifi: browserWifi,
  };
}

/** Turns this page into a simulated phone, and starts the app on it. */
export function startApp(devConfig: DevConfig): void {
  simulateNetwork(Object.values(devConfig.emulatorHosts));
  simulateDisk();
  simulatePermissions();
  simulatePosition();
  simulateCamera();
  simulateTextSize();
  // expo-camera's barcode reader would otherwise come from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => DEV_API_PATHS.barcodeReader } });
  // react-native-circular-progress causes this warning in a browser only.
  LogBox.ignoreLogs(['transform-origin']);

  const ports = createBrowserPorts(devConfig);
  const routeNames = [...SIGNED_OUT_GROUPS, ...SIGNED_IN_GROUPS].flatMap(({ screens }) =>
    Object.keys(screens),
  );
  window.appBridge = { ports, routeNames, signIn };
  registerRootComponent(createApp(ports));
}
