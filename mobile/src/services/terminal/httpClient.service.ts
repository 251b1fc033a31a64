import { errorResponseSchema } from '@boresight/shared/terminalApi';
import { attempt } from 'es-toolkit';
import { Base64 } from 'js-base64';
import type { z } from 'zod';
import type { TerminalFetch, TerminalRequest } from '../../types/ports.types';
import { parseTerminalAddress } from './terminalAddress';
import { TerminalError } from './terminalError';

const DEFAULT_TIMEOUT_MS = 3000;
const DEFAULT_USERNAME = 'admin';

/**
 * After a longer gap between responses the phone may be on another Wi-Fi, where another device has
 * the same address. It exceeds the poller's longest retry, so a rejected password is not repeated.
 */
const CHALLENGE_TTL_MS = 8000;

export interface HttpClientOptions {
  address: string;
  fetch: TerminalFetch;
  /** Sent only after the terminal has answered with a Basic challenge. */
  password?: string | null;
  username?: string | null;
}

interface CallOptions {
  method?: TerminalRequest['method'];
  body?: object;
  /** Covers the headers and the body. */
  timeoutMs?: number;
}

export interface TerminalHttpClient {
  baseUrl: string;
  /** Rejects with a `TerminalError` only. */
  requestJson<Output>(
    path: string,
    schema: z.ZodType<Output>,
    options?: CallOptions,
  ): Promise<Output>;
}

interface ReceivedResponse {
  status: number;
  hasBasicChallenge: boolean;
  /** Null when the body is not JSON. */
  json: unknown;
}

function toTransportError(error: unknown): TerminalError {
  const text = String(error);
  if (text.includes('EPERM')) {
    return new TerminalError('blockedByVpn');
  }
  return new TerminalError(/no available wifi/i.test(text) ? 'noWifi' : 'unreachable');
}

function toStatusError({ status, json }: ReceivedResponse): TerminalError {
  const { data: errorBody } = errorResponseSchema.safeParse(json);
  if (errorBody?.code === 'serialMismatch') {
    return new TerminalError('serialMismatch');
  }
  if (errorBody) {
    return new TerminalError('rejected', `The terminal refused it. ${errorBody.message}`);
  }
  if (status === 404) {
    return new TerminalError('notFound');
  }
  return new TerminalError(status >= 500 ? 'serverError' : 'rejected');
}

export function createHttpClient(options: HttpClientOptions): TerminalHttpClient {
  const { address, fetch, password, username } = options;
  const baseUrl = `http://${parseTerminalAddress(address)}`;
  const authorization = `Basic ${Base64.encode(`${username || DEFAULT_USERNAME}:${password}`)}`;
  let authState: 'unchallenged' | 'challenged' | 'rejected' = 'unchallenged';
  let lastResponseAt = 0;

  async function fetchResponse(path: string, request: TerminalRequest): Promise<ReceivedResponse> {
    try {
      const response = await fetch(baseUrl + path, request);
      const text = await response.text();
      const [, json] = attempt((): unknown => JSON.parse(text));
      const challenge = response.status === 401 ? response.headers.get('WWW-Authenticate') : null;
      return {
        status: response.status,
        hasBasicChallenge: /\bbasic\b/i.test(challenge ?? ''),
        json,
      };
    } catch (error) {
      throw toTransportError(error);
    }
  }

  function sendRequest(path: string, callOptions: CallOptions): Promise<ReceivedResponse> {
    const { method = 'GET', body, timeoutMs = DEFAULT_TIMEOUT_MS } = callOptions;
    const headers = {
      Accept: 'application/json',
      ...(body && { 'Content-Type': 'application/json' }),
      ...(authState === 'challenged' && { Authorization: authorization }),
    };
    const controller = new AbortController();
    // The timer rejects by itself, because a native fetch can ignore the abort signal.
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new TerminalError('timeout'));
        controller.abort();
      }, timeoutMs);
      fetchResponse(path, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: controller.signal,
      })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function sendAuthorized(path: string, callOptions: CallOptions): Promise<ReceivedResponse> {
    if (Math.abs(Date.now() - lastResponseAt) > CHALLENGE_TTL_MS) {
      authState = 'unchallenged';
    }
    const hasSentPassword = authState === 'challenged';
    const response = await sendRequest(path, callOptions);
    lastResponseAt = Date.now();
    if (!response.hasBasicChallenge) {
      return response;
    }
    if (hasSentPassword || authState === 'rejected') {
      authState = 'rejected';
      throw new TerminalError('passwordRejected');
    }
    if (!password) {
      throw new TerminalError('passwordRequired');
    }
    authState = 'challenged';
    return sendAuthorized(path, callOptions);
  }

  return {
    baseUrl,
    async requestJson(path, schema, callOptions = {}) {
      const response = await sendAuthorized(path, callOptions);
      if (response.status !== 200) {
        throw toStatusError(response);
      }
      const result = schema.safeParse(response.json);
      if (!result.success) {
        throw new TerminalError('malformedResponse');
      }
      return result.data;
    },
  };
}
