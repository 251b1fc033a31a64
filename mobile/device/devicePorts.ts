import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClients } from '../src/services/cloud/firebase.service';
import { createSecretStorage } from '../src/services/storage/secrets.service';
import type { AppPorts } from '../src/types/ports.types';
import type { BuildConfig } from './buildConfig';
import { deviceFiles } from './deviceFiles';
import { deviceKeychain } from './deviceKeychain';
import { devicePrinter } from './devicePrinter';
import { deviceSensors } from './deviceSensors';
import { deviceMediaStore, deviceRecordFiles } from './deviceStorage';
import { deviceSystem } from './deviceSystem';
import { deviceViews } from './deviceViews';
import { deviceWifi } from './deviceWifi';

export function createDevicePorts({ appConfig, firebaseOptions }: BuildConfig): AppPorts {
  const sessionPersistence = getReactNativePersistence(createSecretStorage(deviceKeychain));
  return {
    config: appConfig,
    firebase: createFirebaseClients(firebaseOptions, sessionPersistence),
    files: deviceFiles,
    keychain: deviceKeychain,
    mediaStore: deviceMediaStore,
    printer: devicePrinter,
    recordFiles: deviceRecordFiles,
    sensors: deviceSensors,
    system: deviceSystem,
    views: deviceViews,
    wifi: deviceWifi,
  };
}
