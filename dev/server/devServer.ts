import type { Browser } from '@playwright/test';
import express, { type RequestHandler, type Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { fetchEmulatorHosts, PROJECT_ID } from '../../test/emulators/emulatorHosts';
import { DEV_API_PATHS, type DevConfig, type PrintRequest } from '../devApi';
import { drawSerialLabel } from '../samples/serialLabel';
import type { TerminalStandIn } from '../terminal/standIn';
import { printHtmlToPdf } from './chromium';
import { createSampleRouter } from './sampleRoutes';

const MAX_PRINT_REQUEST_SIZE = '64mb';

interface DevServerOptions {
  port: number;
  /** Serves the page and its bundle: Metro in development, a finished export in tests. */
  serveWebApp: RequestHandler;
  terminal: TerminalStandIn;
  getPrintBrowser: () => Promise<Browser>;
}

interface DevServer {
  url: string;
  stop(): Promise<void>;
}

function createDevApi({ terminal, getPrintBrowser }: DevServerOptions): Router {
  const pdfReaderDirectory = path.dirname(require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'));
  return express
    .Router()
    .get(DEV_API_PATHS.config, async (_, response) => {
      const emulatorHosts = await fetchEmulatorHosts();
      const terminalAddress = terminal.address;
      response.json({ projectId: PROJECT_ID, emulatorHosts, terminalAddress } satisfies DevConfig);
    })
    .post(
      DEV_API_PATHS.print,
      express.json({ limit: MAX_PRINT_REQUEST_SIZE }),
      async (request, response) => {
        const { html, layout }: PrintRequest = request.body;
        response.type('pdf').send(await printHtmlToPdf(await getPrintBrowser(), html, layout));
      },
    )
    .get(DEV_API_PATHS.blankPage, (_, response) => {
      response.send('<!doctype html><link rel="icon" href="data:,">');
    })
    .get(DEV_API_PATHS.label, async (_, response) => {
      response.type('svg').send(await drawSerialLabel(terminal.getControls().serial));
    })
    .get(DEV_API_PATHS.barcodeReader, (_, response) => {
      const readerPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
      response.sendFile(readerPath, { dotfiles: 'allow' });
    })
    .use(createSampleRouter(getPrintBrowser))
    .use(DEV_API_PATHS.pdfReader, express.static(pdfReaderDirectory));
}

/** Serves the web app and the dev API from one loopback origin. The emulators must be running. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const httpServer = createServer(express().use(createDevApi(options), options.serveWebApp));
  await once(httpServer.listen(options.port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
