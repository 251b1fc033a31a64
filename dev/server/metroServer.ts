import getPort from 'get-port';
import { startBackgroundProcess, type BackgroundProcess } from '../processes/childProcesses';
import { EXPO_CLI_OPTIONS, EXPO_CLI_PATH } from './expoCli';

interface MetroServer extends BackgroundProcess {
  url: string;
}

/** Starts Expo's bundler for the dev project. Bundling errors show in the browser. */
export async function startMetroServer(signal: AbortSignal): Promise<MetroServer> {
  const port = await getPort({ host: 'localhost' });
  const args = [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)];
  const metro = await startBackgroundProcess(process.execPath, args, {
    ...EXPO_CLI_OPTIONS,
    readyPattern: /Waiting on/,
    signal,
  });
  return { ...metro, url: `http://localhost:${port}` };
}

/** Builds the bundle before the first visit, which would otherwise wait on a blank page. */
export async function buildFirstBundle(metroUrl: string, signal: AbortSignal): Promise<void> {
  const html = await (await fetch(metroUrl, { signal })).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(`${metroUrl}${bundlePath}`, { signal })).arrayBuffer();
}
