/** One interface per device capability. `index.ts` hands in the Expo adapters; `dev/` and tests hand in stand-ins. */
import type { ComponentType } from 'react';
import type Svg from 'react-native-svg';
import type { Language } from '../constants/languages';

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns each row as an array of values. */
  query: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  /** Each call opens a separate connection. */
  open: () => Promise<SqliteConnection>;
  /** Deletes the database, which must be closed. */
  remove: () => Promise<void>;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: () => void;
  /** Also called when the connection fails. */
  onClose: () => void;
}

export interface SocketConnection {
  send: (text: string) => void;
  /** No handler is called afterwards. */
  close: () => void;
}

export interface Socket {
  connect: (url: string, handlers: SocketHandlers) => SocketConnection;
}

export interface Clock {
  now: () => Date;
}

export interface Crypto {
  /** Returns a random UUID. */
  generateId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  /** AES-256-GCM with a random nonce. Returns the 12-byte nonce, the ciphertext and the 16-byte tag. */
  encrypt: (plaintext: Uint8Array, keyHex: string, associatedData: Uint8Array) => Promise<Uint8Array>;
  /** Reverses `encrypt`. Rejects when authentication fails. */
  decrypt: (sealed: Uint8Array, keyHex: string, associatedData: Uint8Array) => Promise<Uint8Array>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A path below the app's document or cache directory. Those directories move, so no absolute path is stored. */
export type FilePath = `${'document' | 'cache'}/${string}`;

export interface FileStorage {
  /** Creates parent directories and replaces an existing file. */
  write: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  append: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  read: (path: FilePath) => Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes when the file ends first. */
  readRange: (path: FilePath, offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Returns the size in bytes of an existing file. */
  getSize: (path: FilePath) => Promise<number>;
  exists: (path: FilePath) => Promise<boolean>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove: (path: FilePath) => Promise<void>;
  /** Returns a URI that an image view can load. It is valid until the app restarts. */
  getUri: (path: FilePath) => Promise<string>;
}

/** A complete HTML document for A4 paper. The printer applies `PAGE_MARGIN_POINTS` on every side. */
export interface PrintJob {
  html: string;
  orientation: 'portrait' | 'landscape';
}

export interface Printer {
  writePdf: (job: PrintJob, path: FilePath) => Promise<void>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  print: (job: PrintJob) => Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet. Cancelling it is not an error, and the result cannot be known. */
  shareFile: (path: FilePath, mimeType: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Copies the chosen file to the cache, replacing the previous copy. Returns null when the user cancels. */
  pickFile: () => Promise<FilePath | null>;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult = { status: 'picked'; images: Uint8Array[] } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Returns resized JPEG images without location data. */
  pick: (source: PhotoSource, maxCount: number) => Promise<PhotoPickResult>;
  /** True when the user has refused camera or photo access. Shows no system prompt. */
  isAccessDenied: () => Promise<boolean>;
}

export interface SignatureRenderer {
  /** Returns the drawing in `svg` as a base64 PNG without a data URI prefix. */
  renderPng: (svg: Svg) => Promise<string>;
}

export interface ScreenLock {
  isEnabled: () => Promise<boolean>;
  /** Asks for the phone's passcode or biometrics, and returns whether they were given. */
  authenticate: (promptMessage: string) => Promise<boolean>;
}

export interface Haptics {
  notify: (outcome: 'success' | 'error') => void;
}

export interface Entitlement {
  productId: string;
  pro: boolean;
}

export type BillingResult =
  { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

/** The app store's billing for Pro. Each request rejects when the store gives no definite response. */
export interface Billing {
  /** Returns the price as the store formats it, in the account's currency. */
  getPrice: () => Promise<string>;
  /** Shows no system prompt. */
  getEntitlement: () => Promise<Entitlement>;
  buy: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  /** Calls `listener` when a purchase changes outside `buy`. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export interface System {
  deviceName: string;
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getPreferredLocales: () => string[];
  openSettings: () => Promise<void>;
  hideSplashScreen: () => void;
}

/** Shown while mounted. All dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  language: Language;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** Fills its parent and shows `html` with scripts and navigation disabled. */
export interface HtmlViewerProps {
  html: string;
  accessibilityLabel: string;
}

/** Shows the camera and reports each QR code. It requests the camera permission itself. */
export interface CodeScannerProps {
  onScan: (text: string) => void;
}

export interface NativeViews {
  CodeScanner: ComponentType<CodeScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlViewer: ComponentType<HtmlViewerProps>;
}

export interface Services {
  sqlite: Sqlite;
  socket: Socket;
  clock: Clock;
  crypto: Crypto;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileStorage;
  printer: Printer;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  signatureRenderer: SignatureRenderer;
  screenLock: ScreenLock;
  haptics: Haptics;
  billing: Billing;
  system: System;
  views: NativeViews;
}
