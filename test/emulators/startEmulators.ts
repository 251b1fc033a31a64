import { mapValues } from 'es-toolkit';
import getPort from 'get-port';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  runCommand,
  startBackgroundProcess,
  type BackgroundProcess,
} from '../../dev/processes/childProcesses';
import { requireCommand, SetupError } from '../../dev/processes/prerequisites';
import { resolveProjectPath } from '../../dev/processes/projectPaths';
import firebaseConfig from '../../firebase.json';
import { fetchEmulatorHosts, PROJECT_ID, type EmulatorHosts } from './emulatorHosts';

const HOST = '127.0.0.1';

interface EmulatorOptions {
  /** Accounts and documents are imported from this directory, and exported to it on stop. */
  dataDirectory?: string;
  /** A free port by default. */
  functionsPort?: number;
  signal?: AbortSignal;
}

interface RunningEmulators extends BackgroundProcess {
  hosts: EmulatorHosts;
}

function findPort(): Promise<number> {
  return getPort({ host: HOST });
}

/** Writes firebase.json plus a free loopback port for each emulator. Returns the hub's host. */
async function writeEmulatorConfig(configPath: string, functionsPort: number): Promise<string> {
  const listeners = {
    hub: { port: await findPort() },
    auth: { port: await findPort() },
    firestore: { port: await findPort(), websocketPort: await findPort() },
    functions: { port: functionsPort },
    logging: { port: await findPort() },
    eventarc: { port: await findPort() },
    tasks: { port: await findPort() },
  };
  const emulators = {
    ...mapValues(listeners, (listener) => ({ ...listener, host: HOST })),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  await writeFile(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return `${HOST}:${listeners.hub.port}`;
}

async function buildServer(): Promise<void> {
  if ((await runCommand('npm', ['run', '--silent', 'build', '--workspace', 'server'])) !== 0) {
    throw new SetupError('The server build failed.');
  }
}

/** Builds the server, then starts the Auth, Firestore and Functions emulators on free ports. */
export async function startEmulators({
  dataDirectory,
  signal,
  ...options
}: EmulatorOptions = {}): Promise<RunningEmulators> {
  requireCommand('java', '-version', 'Install Java 21: the Firestore emulator needs it.');
  requireCommand('firebase', '--version', 'Install it with "npm install -g firebase-tools".');
  await buildServer();

  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'emulators-'));
  // The CLI refuses a rules file outside the directory of its config, so the config is in the root.
  const configPath = resolveProjectPath(`.${path.basename(workingDirectory)}.json`);
  const functionsPort = options.functionsPort ?? (await findPort());
  const hub = await writeEmulatorConfig(configPath, functionsPort);
  const args = ['emulators:start', '--only', 'auth,firestore,functions'];
  args.push('--project', PROJECT_ID, '--config', configPath);
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    args.push('--import', dataDirectory, '--export-on-exit');
  }

  const removeWorkingDirectory = (): Promise<void> =>
    rm(workingDirectory, { recursive: true, force: true });

  try {
    const { exited, stop } = await startBackgroundProcess('firebase', args, {
      cwd: workingDirectory,
      env: {
        ...process.env,
        // The CLI locates a project's hub through a file in TMPDIR, which two runs must not share.
        TMPDIR: workingDirectory,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // The server's own settings, which the functions inherit.
        REPORT_LINK_BASE_URL: `http://${HOST}:${functionsPort}/${PROJECT_ID}/us-central1/downloadReport`,
        ROLE_ADMIN_UIDS: 'role-admin',
      },
      readyPattern: /All emulators ready/,
      signal,
    });
    return {
      hosts: await fetchEmulatorHosts(hub),
      exited,
      stop: () => stop().then(removeWorkingDirectory),
    };
  } catch (error) {
    await removeWorkingDirectory();
    throw error;
  } finally {
    await rm(configPath);
  }
}
