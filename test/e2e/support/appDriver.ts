import type { Role } from '@boresight/shared/role';
import type { FileChooser, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Credentials, SystemRequest } from '../../../dev/appBridge';
import { APP_PATH, DEV_API_PATHS } from '../../../dev/devApi';
import { DEVICE_SETTINGS_KEY, type DeviceSettings } from '../../../dev/device/deviceSettings';
import { createEmulatorAccount, type EmulatorAccount } from '../../emulators/emulatorAccounts';

type Action = () => Promise<unknown>;

interface SharedFile {
  name: string;
  path: string;
  bytes: Buffer;
}

/** Controls the app's process, the simulated device and the system dialogs. */
export class AppDriver {
  readonly page: Page;
  readonly serverUrl: string;

  constructor(page: Page, serverUrl: string) {
    this.page = page;
    this.serverUrl = serverUrl;
  }

  /** Launches the app with whatever it has stored. A running app is killed first. */
  async launch(): Promise<void> {
    await this.page.goto(this.serverUrl + APP_PATH);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Kills the app. The page stays on its origin, where `page.evaluate` reaches its storage. */
  async kill(): Promise<void> {
    await this.page.goto(this.serverUrl + DEV_API_PATHS.blankPage);
  }

  /** Launches the app, signed in to a new throwaway account. */
  async launchSignedIn(role: Role = 'installer'): Promise<EmulatorAccount> {
    const [account] = await Promise.all([createEmulatorAccount({ role }), this.launch()]);
    await this.signIn(account);
    return account;
  }

  /** Signs in without the form, and waits for the dock. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.evaluate((login) => window.appBridge?.signIn(login), { email, password });
    await this.page.getByRole('tab', { name: 'Installations' }).waitFor();
  }

  /** Changes the simulated phone, before or after launch. The settings outlive a relaunch. */
  async setDevice(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      ({ key, changes }) => {
        const settings = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...settings, ...changes }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_SETTINGS_KEY, changes },
    );
  }

  /** Sets the camera's image to `pngPath`, or by default to the terminal stand-in's label. */
  async showLabelToCamera(pngPath?: string): Promise<void> {
    const cameraImageUrl = pngPath
      ? `data:image/png;base64,${await readFile(pngPath, 'base64')}`
      : DEV_API_PATHS.label;
    await this.setDevice({ cameraImageUrl });
  }

  /** Answers the document picker, photo picker or system camera that `openPicker` opens. */
  async pickFiles(
    files: Parameters<FileChooser['setFiles']>[0],
    openPicker: Action,
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files);
  }

  async captureSharedFile(share: Action): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
  }

  /** Captures shared text, or the request to open the phone's Settings. */
  async captureSystemRequest(action: Action): Promise<SystemRequest> {
    const listener = await this.page.evaluateHandle(() => ({
      request: new Promise<SystemRequest>((resolve) => {
        window.addEventListener('systemrequest', (event) => resolve(event.detail), { once: true });
      }),
    }));
    await action();
    return listener.evaluate(({ request }) => request);
  }
}
