import cors from 'cors';
import express, { type RequestHandler, Router } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { createBoresightRoutes } from './boresightRoutes';
import {
  DEFAULT_TERMINAL_CONTROLS,
  TERMINAL_CONTROLS_PATH,
  type TerminalControls,
  terminalControlsPatchSchema,
} from './controls';
import {
  createBasicAuthentication,
  createLinkFaults,
  createMalformedResponses,
  createRequestRecorder,
} from './middleware';
import { createOneWebRoutes } from './oneWebRoutes';
import { createStandInState, type RecordedRequest, type StandInState } from './standInState';

const HOST = '127.0.0.1';
const ROUTER_PAGE = '<!doctype html><title>Home router</title><h1>Sign in to your router</h1>';
const TERMINAL_PAGE =
  '<!doctype html><title>Terminal stand-in</title><p>A real terminal shows its own settings here.';

interface StandInOptions {
  /** 0 picks a free port. */
  port: number;
  controls?: Partial<TerminalControls>;
}

export interface TerminalStandIn {
  /** `host:port`, as typed on the Connect screen. */
  address: string;
  url: string;
  port: number;
  getControls(): TerminalControls;
  /** Throws for an unknown key or an invalid value. */
  setControls(patch: Partial<TerminalControls>): void;
  /** Restores the initial controls, and clears the zones, the ephemeris and the request log. */
  reset(): void;
  getState(): Readonly<StandInState>;
  /** Oldest first. CORS preflights and control requests are not recorded. */
  getRequests(): RecordedRequest[];
  /** Closes the port and every connection. Idempotent. */
  stop(): Promise<void>;
}

function createControlRoutes(state: StandInState, resetState: () => void): Router {
  return Router()
    .get('/', (_, response) => response.json(state.controls))
    .post('/', (request, response) => {
      const patch = terminalControlsPatchSchema.safeParse(request.body);
      if (patch.success) {
        response.json(Object.assign(state.controls, patch.data));
      } else {
        response.status(400).json({ message: z.prettifyError(patch.error) });
      }
    })
    .delete('/', (_, response) => {
      resetState();
      response.json(state.controls);
    });
}

function createDeviceRoutes(state: StandInState): RequestHandler {
  const oneWebRoutes = createOneWebRoutes(state);
  const routesByMode: Record<TerminalControls['mode'], RequestHandler> = {
    boresight: createBoresightRoutes(state),
    intellian: oneWebRoutes,
    hughes: oneWebRoutes,
    otherDevice: (_, response) => response.send(ROUTER_PAGE),
  };
  return (request, response, next) => routesByMode[state.controls.mode](request, response, next);
}

export async function startTerminalStandIn(options: StandInOptions): Promise<TerminalStandIn> {
  const initialControls = {
    ...DEFAULT_TERMINAL_CONTROLS,
    ...terminalControlsPatchSchema.parse(options.controls ?? {}),
  };
  const state = createStandInState(initialControls);

  function resetState(): void {
    Object.assign(state, createStandInState(initialControls));
  }

  const server = express()
    .disable('etag')
    .use(cors({ exposedHeaders: ['WWW-Authenticate'], maxAge: 600 }), express.json())
    .use(TERMINAL_CONTROLS_PATH, createControlRoutes(state, resetState))
    .use(createRequestRecorder(state), createLinkFaults(state), createBasicAuthentication(state))
    .use(createMalformedResponses(state), createDeviceRoutes(state))
    .get('/', (_, response) => response.send(TERMINAL_PAGE))
    .listen(options.port, HOST);
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    address: `${HOST}:${port}`,
    url: `http://${HOST}:${port}`,
    port,
    getControls: () => ({ ...state.controls }),
    setControls(patch) {
      Object.assign(state.controls, terminalControlsPatchSchema.parse(patch));
    },
    reset: resetState,
    getState: () => state,
    getRequests: () => [...state.requests],
    async stop() {
      if (server.listening) {
        server.close().closeAllConnections();
        await once(server, 'close');
      }
    },
  };
}
