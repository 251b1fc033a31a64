import type { AppPorts } from '@boresight/mobile/src/types/ports.types';

export interface Credentials {
  email: string;
  password: string;
}

/** What the app's page exposes to the panel and to tests. */
interface AppBridge {
  ports: AppPorts;
  routeNames: string[];
  signIn(credentials: Credentials): Promise<void>;
}

/** A request that a phone would answer with a system screen. */
export type SystemRequest = { kind: 'shareText'; text: string } | { kind: 'openAppSettings' };

declare global {
  interface Window {
    appBridge?: AppBridge;
  }

  interface WindowEventMap {
    systemrequest: CustomEvent<SystemRequest>;
  }
}
