import { once as memoizeCall } from 'es-toolkit';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { z } from 'zod';
import { createEmulatorAccount } from '../test/emulators/emulatorAccounts';
import { createEmulatorEnvironment } from '../test/emulators/emulatorHosts';
import { startEmulators } from '../test/emulators/startEmulators';
import { createShutdownSignal } from './processes/childProcesses';
import { reportFailure, SetupError } from './processes/prerequisites';
import { resolveProjectPath } from './processes/projectPaths';
import { findChromium, launchChromium } from './server/chromium';
import { startDevServer } from './server/devServer';
import { buildFirstBundle, startMetroServer } from './server/metroServer';
import { LIVE_TERMINAL_CONTROLS } from './terminal/controls';
import { startTerminalStandIn } from './terminal/standIn';
import { TEST_LOGINS } from './testLogins';

const portSchema = z.coerce.number().int().min(1024).max(65_533).default(8470);

interface DevPorts {
  app: number;
  terminal: number;
  functions: number;
}

interface Service {
  stop(): Promise<void>;
}

const services: Service[] = [];

function registerService<Started extends Service>(service: Started): Started {
  services.push(service);
  return service;
}

/** These ports are fixed because saved data names them: its origin, the terminal, share links. */
async function resolvePorts(): Promise<DevPorts> {
  const { data: firstPort } = portSchema.safeParse(process.env.PORT);
  if (!firstPort) {
    throw new SetupError(`PORT must be a number from 1024 to 65533, not "${process.env.PORT}".`);
  }
  const ports = { app: firstPort, terminal: firstPort + 1, functions: firstPort + 2 };
  for (const port of Object.values(ports)) {
    if ((await getPort({ host: '127.0.0.1', port })) !== port) {
      throw new SetupError(`Port ${port} is in use. Free it, or set PORT to another number.`);
    }
  }
  return ports;
}

async function runServices(signal: AbortSignal): Promise<void> {
  const shutdownRequested = once(signal, 'abort');
  const ports = await resolvePorts();
  findChromium();
  console.log('Starting the Firebase emulators...');
  const dataDirectory = resolveProjectPath('.dev-data');
  const emulators = registerService(
    await startEmulators({ dataDirectory, functionsPort: ports.functions, signal }),
  );
  Object.assign(process.env, createEmulatorEnvironment(emulators.hosts));

  console.log('Bundling the app...');
  const metro = registerService(await startMetroServer(signal));
  await Promise.all([
    buildFirstBundle(metro.url, signal),
    ...TEST_LOGINS.map((login) => createEmulatorAccount(login)),
  ]);

  const terminal = registerService(
    await startTerminalStandIn({ port: ports.terminal, controls: LIVE_TERMINAL_CONTROLS }),
  );
  const getPrintBrowser = memoizeCall(async () => {
    const browser = await launchChromium();
    registerService({ stop: () => browser.close() });
    return browser;
  });
  const serveWebApp = createProxyMiddleware({ target: metro.url, ws: true });
  const { url } = registerService(
    await startDevServer({ port: ports.app, serveWebApp, terminal, getPrintBrowser }),
  );

  console.log(`\nBoresight is running at ${url}\nPress Ctrl-C to stop.`);
  const output = await Promise.race([shutdownRequested, emulators.exited, metro.exited]);
  if (!signal.aborted) {
    throw new SetupError(`A background process stopped unexpectedly:\n${output}`);
  }
}

async function main(): Promise<void> {
  const signal = createShutdownSignal();
  signal.addEventListener('abort', () => console.log('\nSaving accounts and data...'));
  try {
    await runServices(signal);
  } catch (error) {
    if (!signal.aborted) {
      reportFailure(error);
    }
  }
  await Promise.all(services.map((service) => service.stop()));
  process.exit();
}

void main();
