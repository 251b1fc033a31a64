import type { PageLayout } from '@boresight/mobile/src/types/ports.types';

/** The page that holds only the app. The page at `/` frames it beside the panel. */
export const APP_PATH = '/app';

/** What the dev server offers to the browser. */
export const DEV_API_PATHS = {
  config: '/dev-api/config',
  print: '/dev-api/print',
  blankPage: '/dev-api/blank',
  samples: '/dev-api/samples',
  label: '/dev-api/label.svg',
  barcodeReader: '/dev-api/zxing_reader.wasm',
  pdfReader: '/dev-api/pdfjs',
} as const;

/** A reserved name that the simulated network answers from `DEV_API_PATHS.samples`. */
export const SAMPLE_ORIGIN = 'https://samples.example';

export interface DevConfig {
  projectId: string;
  emulatorHosts: { auth: string; firestore: string; functions: string };
  terminalAddress: string;
}

export interface PrintRequest {
  html: string;
  layout: PageLayout;
}

export async function fetchDevApi(path: string, jsonBody?: object): Promise<Response> {
  const response = await fetch(
    path,
    jsonBody && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(jsonBody),
    },
  );
  if (!response.ok) {
    throw new Error(`${path} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response;
}

export interface SampleFile {
  /** Its content is at `DEV_API_PATHS.samples/name`. */
  name: string;
  description: string;
  kind: 'document' | 'photo';
}

export function getSamplePath({ name }: SampleFile): string {
  return `${DEV_API_PATHS.samples}/${name}`;
}
