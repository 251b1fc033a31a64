import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Photos, PDFs and logs, by relative key such as `userId/photos/photoId.jpg`. */
export interface MediaStore {
  /** Replaces the value atomically: a failed put leaves the previous bytes readable. */
  put(key: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<Uint8Array | null>;
  /** A URI for this launch only. Never persist it: iOS moves the app's directory on update. */
  url(key: string): Promise<string>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

/** Second copy of every record, because Android can delete the AsyncStorage database. */
export interface RecordFileStore {
  listNames(): Promise<string[]>;
  /** Resolves to null when `name` does not exist. */
  readText(name: string): Promise<string | null>;
  /** Never leaves a partially written file under `name`. */
  writeText(name: string, text: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

/** Random access to content that may be too large for memory. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the content. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface StorageUsage {
  recordBytes: number;
  mediaBytes: number;
  cacheBytes: number;
}

/** Files that pickers, the camera and the printer return by URI, and the cache they live in. */
export interface FileAccess {
  readBytes(uri: string): Promise<Uint8Array>;
  openByteSource(uri: string): Promise<ByteSource>;
  /** Returns the URI of the written file. */
  writeCacheFile(fileName: string, bytes: Uint8Array, mime: string): Promise<string>;
  measureStorage(): Promise<StorageUsage>;
  /** Deletes every cache file except those in `retainedUris`. */
  clearCache(retainedUris: readonly string[]): Promise<void>;
}

/** SecureStore. Keys must match `[\w.-]+`, and values may not exceed 2048 bytes. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /** Returns the URI of a cache file. `html` must declare the same `layout` in its `@page` rule. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}

export interface SystemActions {
  /** The recipient sees the last segment of `uri` as the file name. */
  shareFile(uri: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface WifiInfo {
  isConnected: boolean;
  ssid: string | null;
  ipAddress: string | null;
}

export interface TerminalRequest {
  method: 'GET' | 'POST' | 'PUT';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface TerminalResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The subset of `fetch` that terminal calls use. Implementations must not follow redirects. */
export type TerminalFetch = (url: string, request: TerminalRequest) => Promise<TerminalResponse>;

export interface WifiLink {
  getInfo(): Promise<WifiInfo>;
  /** Routed over Wi-Fi even when that network has no internet. */
  fetch: TerminalFetch;
}

/** DeviceMotion's `rotation`, in radians against magnetic north. */
export interface RotationSample {
  alpha: number;
  beta: number;
  gamma: number;
}

export type RotationConvention = 'ios' | 'android';

/** expo-location's heading. The angle is valid only while the phone lies flat. */
export interface CompassSample {
  magneticHeadingDeg: number;
  /** Calibration level, from 0 (none) to 3 (high). */
  accuracyLevel: number;
}

export interface OrientationSensors {
  rotationConvention: RotationConvention;
  /** Resolves to null when the sensor is absent or its permission is denied. */
  watchRotation(listener: (sample: RotationSample) => void): Promise<Unsubscribe | null>;
  /** Resolves to null without the location permission. Never prompts. */
  watchCompass(listener: (sample: CompassSample) => void): Promise<Unsubscribe | null>;
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export interface PortViews {
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** The rear camera's preview behind the sky sweep. Fills its parent. */
  SkyCameraView: ComponentType;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface AppConfig {
  /** `host` or `host:port` that Connect offers first. */
  terminalAddress: string;
  migrationNotice: string | null;
}

/** Everything that differs between a phone and a browser. */
export interface AppPorts {
  config: AppConfig;
  firebase: FirebaseClients;
  files: FileAccess;
  keychain: Keychain;
  mediaStore: MediaStore;
  printer: PdfPrinter;
  recordFiles: RecordFileStore;
  sensors: OrientationSensors;
  system: SystemActions;
  views: PortViews;
  wifi: WifiLink;
}
