import { Base64 } from 'js-base64';
import { DeviceEventEmitter } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import type { TerminalRequest, TerminalResponse } from '../src/types/ports.types';

function decodeBody(base64: string): string {
  // A log is megabytes of ASCII, and on a phone atob is native while TextDecoder is JavaScript.
  const binary = atob(base64);
  return /[\x80-\xff]/.test(binary) ? Base64.decode(base64) : binary;
}

function toTerminalResponse(response: FetchBlobResponse): TerminalResponse {
  const { status, headers } = response.info();
  return { status, headers: new Headers(headers), text: async () => decodeBody(response.base64()) };
}

/**
 * Binds one request to the Wi-Fi, which is not Android's default route unless it reaches the
 * internet. Firebase stays on the default route. The library resends a failed request once.
 */
export async function fetchOverWifi(
  url: string,
  { method, headers, body, signal }: TerminalRequest,
): Promise<TerminalResponse> {
  if (signal.aborted) {
    throw new Error(`signal was aborted before the request to ${url}`);
  }
  const options = { wifiOnly: true, targetHostIp: new URL(url).hostname, followRedirect: false };
  const hasBody = method !== 'GET';
  const nativeHeaders = {
    // Without a content type, the library treats the body as base64.
    ...(hasBody && { 'Content-Type': 'application/json' }),
    ...headers,
    // A text response reaches JavaScript without its status, which then depends on event order.
    'RNFB-Response': 'base64',
  };
  const nativeBody = hasBody ? (body ?? '') : undefined;
  const task = BlobUtil.config(options).fetch(method, url, nativeHeaders, nativeBody);
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return toTerminalResponse(await task);
  } finally {
    signal.removeEventListener('abort', cancelTask);
    // Version 0.25.1 leaks a progress listener for each request, and with it the whole response.
    DeviceEventEmitter.removeAllListeners('ReactNativeBlobUtilProgress');
  }
}
