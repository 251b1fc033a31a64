export const PROJECT_ID = 'demo-boresight';

/** Each value is `host:port`. */
export interface EmulatorHosts {
  hub: string;
  auth: string;
  firestore: string;
  functions: string;
}

type HubListing = Record<keyof EmulatorHosts, { host: string; port: number }>;

export async function fetchEmulatorHosts(
  hub = process.env.FIREBASE_EMULATOR_HUB,
): Promise<EmulatorHosts> {
  if (!hub) {
    throw new Error('FIREBASE_EMULATOR_HUB is unset: run through test/emulators/withEmulators.ts');
  }
  const response = await fetch(`http://${hub}/emulators`);
  const listing = (await response.json()) as HubListing;
  const getHost = (name: keyof HubListing): string => `${listing[name].host}:${listing[name].port}`;
  return {
    hub,
    auth: getHost('auth'),
    firestore: getHost('firestore'),
    functions: getHost('functions'),
  };
}

/** The variables that point the Firebase SDKs at `hosts`. */
export function createEmulatorEnvironment(hosts: EmulatorHosts): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_EMULATOR_HUB: hosts.hub,
    FIREBASE_AUTH_EMULATOR_HOST: hosts.auth,
    FIRESTORE_EMULATOR_HOST: hosts.firestore,
    FUNCTIONS_EMULATOR_HOST: hosts.functions,
  };
}
