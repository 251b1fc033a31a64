import { createFirebaseClients } from '@boresight/mobile/src/services/cloud/firebase.service';
import type { FirebaseClients } from '@boresight/mobile/src/types/ports.types';
import { connectAuthEmulator, indexedDBLocalPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { DevConfig } from '../devApi';

function splitHost(host: string): [hostname: string, port: number] {
  const { hostname, port } = new URL(`http://${host}`);
  return [hostname, Number(port)];
}

export function createEmulatorClients({ projectId, emulatorHosts }: DevConfig): FirebaseClients {
  const options = { projectId, apiKey: 'emulator' };
  const clients = createFirebaseClients(options, indexedDBLocalPersistence);
  connectAuthEmulator(clients.auth, `http://${emulatorHosts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, ...splitHost(emulatorHosts.firestore));
  connectFunctionsEmulator(clients.functions, ...splitHost(emulatorHosts.functions));
  return clients;
}
