import { MAX_EPHEMERIS_BYTES } from '@boresight/shared/terminalApi';
import { assertEphemerisSize } from '../../domain/ephemeris/ephemerisReader';
import { UserFacingError } from '../../domain/errors';

const DOWNLOAD_TIMEOUT_MS = 30_000;

const NO_INTERNET_MESSAGE =
  'The address could not be reached. A terminal’s Wi-Fi has no internet before commissioning: switch to mobile data, check the address, then try again.';
const TRUNCATED_DOWNLOAD_MESSAGE =
  'The download was cut off. Try again where the signal is better.';

function assertUsableResponse({ ok, status, url }: Response): void {
  if (url.startsWith('http:')) {
    throw new UserFacingError(
      'That address leads to a page that is not secure. Ask your operator for an https address.',
    );
  }
  if (status === 401 || status === 403) {
    throw new UserFacingError(
      'That address needs a sign-in. Download the file in your browser, then choose it here.',
    );
  }
  if (status === 404) {
    throw new UserFacingError('There is no file at that address. Check it for typing mistakes.');
  }
  if (!ok) {
    throw new UserFacingError(
      `The server could not send the file (error ${status}). Try again in a few minutes.`,
    );
  }
}

/** Stops at the size limit, even when the server declares no length. */
async function readBody(response: Response): Promise<Uint8Array> {
  const declaredBytes = Number(response.headers.get('Content-Length'));
  assertEphemerisSize(declaredBytes);
  const buffer = new Uint8Array(MAX_EPHEMERIS_BYTES);
  let sizeBytes = 0;
  const reader = response.body?.getReader();
  while (reader) {
    const { done, value } = await reader.read().catch(() => {
      throw new UserFacingError(TRUNCATED_DOWNLOAD_MESSAGE);
    });
    if (done) {
      break;
    }
    assertEphemerisSize(sizeBytes + value.length);
    buffer.set(value, sizeBytes);
    sizeBytes += value.length;
  }
  // Android can end a cut-off body without an error. A decompressed body is longer than declared.
  if (sizeBytes < declaredBytes) {
    throw new UserFacingError(TRUNCATED_DOWNLOAD_MESSAGE);
  }
  return buffer.slice(0, sizeBytes);
}

/** Uses the phone's default route, not the terminal's Wi-Fi. Rejects with a `UserFacingError`. */
export async function downloadEphemerisBytes(url: string): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      // Without compression, Content-Length is the file's own length.
      headers: { 'Accept-Encoding': 'identity' },
      signal: controller.signal,
    });
    assertUsableResponse(response);
    return await readBody(response);
  } catch (error) {
    controller.abort();
    throw error instanceof UserFacingError ? error : new UserFacingError(NO_INTERNET_MESSAGE);
  } finally {
    clearTimeout(timer);
  }
}
