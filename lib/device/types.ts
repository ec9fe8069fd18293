import type { ComponentType } from 'react';

import type { DocumentServices } from './document';
import type { RealtimeServices } from './realtime';
import type { CapturedImage, ScanServices } from './scan';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Its caller never runs two statements at once. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Resolves to the rows, each as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Each call opens a new connection, whose statements run in parallel with the others'. */
  open(name: string): Promise<SqlConnection>;
  delete(name: string): Promise<void>;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves to the URL that the page redirected to, or to null if the user closed it. */
  open(url: string): Promise<string | null>;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress?: (fraction: number) => void;
}

/** Every `path` is relative to the documents directory, whose absolute path can change. */
export interface FileService {
  /** Copies the file at `sourceUri` to `path`, and resolves to its size in bytes. */
  copyIn(sourceUri: string, path: string): Promise<number>;
  /** Resolves to a URI that views can display, or to null if there is no such file. */
  getUri(path: string): Promise<string | null>;
  /** Resolves to a value that `FormData` can send as a file part. */
  readBlob(path: string): Promise<Blob>;
  readBase64(path: string): Promise<string>;
  /** Writes `path` only if the whole file arrives with status 200. */
  download(request: DownloadRequest): Promise<{ status: number; size: number }>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
}

/** A picture from the camera or the photo library. */
export type PickedImage = CapturedImage;

export interface ImageService {
  /** Resolves to no images if the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedImage[]>;
  /** Resolves to the URI of a JPEG copy whose long edge is at most `maxEdge` pixels. */
  resize(image: PickedImage, maxEdge: number): Promise<string>;
}

export interface DatePickerProps {
  value: Date;
  mode: 'date' | 'time';
  label: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /** A `dialog` opens when mounted and reports once. An `inline` view needs a container. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

export interface PrintService {
  /** Renders an HTML document to an A4 PDF in the cache. Resolves to its URI. */
  createPdf(html: string): Promise<string>;
}

export interface SharingService {
  /** Offers the file at `uri` to the share sheet, under `fileName`. */
  shareFile(file: { uri: string; fileName: string; mime: string }): Promise<void>;
  /** Offers `text` to the share sheet, as a UTF-8 file named `fileName`. */
  shareText(file: { text: string; fileName: string; mime: string }): Promise<void>;
}

export interface CryptoService {
  createUuid(): string;
  hashSha256Base64(text: string): Promise<string>;
}

export interface Clock {
  now(): Date;
}

/** What sync needs. None of it depends on React Native. */
export interface CoreServices {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  crypto: CryptoService;
  database: DatabaseService;
  files: FileService;
  network: NetworkService;
  secureStorage: SecureStorage;
}

export interface DeviceServices
  extends CoreServices, RealtimeServices, DocumentServices, ScanServices {
  datePicker: DatePickerService;
  images: ImageService;
  printing: PrintService;
  sharing: SharingService;
  signInBrowser: SignInBrowser;
}
