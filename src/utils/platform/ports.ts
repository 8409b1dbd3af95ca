/** Everything that the app needs from the device. `index.js` supplies the native adapters. */
import type { ComponentType } from 'react';
import type { UnitSystem } from '../records/types';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each call is one transaction, and takes fewer than 999 keys. */
export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  openDatabase(name: string): KeyValueDatabase;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(message: string): void;
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface Http {
  /** The API's address, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  now(): number;
  /** Returns the device zone's offset at `epochMs`, positive east of UTC. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface Ids {
  /** Returns a random UUID. */
  createId(): string;
}

export type PaperSize = 'letter' | 'a4';

export interface Locale {
  getUnitSystem(): UnitSystem;
  getPaperSize(): PaperSize;
  uses24HourClock(): boolean;
}

export type BillingStore = 'apple' | 'google';

export interface Offer {
  productId: string;
  /** Localized by the store, with the currency. */
  price: string;
  /** ISO 8601 duration, such as `P1M`. */
  period: string;
}

/** Proof of a purchase, for `POST /billing/verify`. */
export interface Receipt {
  store: BillingStore;
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  token: string;
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'offline' }
  | { status: 'refused'; message: string };

export interface Billing {
  store: BillingStore;
  getOffers(): Promise<Offer[]>;
  /** `userId` binds the purchase to the account. Replaces the current subscription, if there is one. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** May ask for the store's credentials, so it runs only on a tap. */
  restore(): Promise<Receipt[]>;
  /** Returns the receipts of active and unfinished purchases, without a prompt. */
  currentEntitlement(): Promise<Receipt[]>;
  /** Tells the store that the server has recorded `receipt`. */
  finish(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `purchase`: renewals and approvals. */
  subscribe(listener: (receipt: Receipt) => void): Unsubscribe;
  openManagement(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface PdfExporter {
  /** Renders `html` in landscape. `fileName` includes the extension. */
  renderPdf(request: { html: string; fileName: string; paperSize: PaperSize }): Promise<LocalFile>;
}

export interface Sharing {
  writeTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<'shared' | 'cancelled'>;
}

export type SingleSignOnResult =
  | { status: 'authorized'; code: string; codeVerifier: string }
  | { status: 'cancelled' }
  /** `errorCode` is the `error` parameter of the redirect, if there was one. */
  | { status: 'failed'; errorCode: string | null };

export interface SingleSignOn {
  /** Opens `startUrl` in the system browser with `state` and a PKCE challenge, and checks `state` on return. */
  authorize(startUrl: string): Promise<SingleSignOnResult>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
  poolId: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Cancels every scheduled notification that is not in `notifications`, and schedules the rest. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Reports taps, including the one that launched the app. */
  subscribeToTaps(listener: (poolId: string) => void): Unsubscribe;
}

export type PickedFile =
  | { status: 'picked'; fileName: string; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'notUtf8' };

export interface FilePicker {
  /** Checks the size before it reads the file. */
  pickTextFile(options: { maxBytes: number }): Promise<PickedFile>;
}

export interface HtmlViewerProps {
  /** Shown with scripts and links disabled. */
  html: string;
  accessibilityLabel: string;
}

/** A modal picker that is open while it is mounted. Values are epoch milliseconds in the device's zone. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  valueMs: number;
  maximumMs?: number;
  onConfirm(valueMs: number): void;
  onCancel(): void;
}

export interface Platform {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  http: Http;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  clock: Clock;
  ids: Ids;
  locale: Locale;
  billing: Billing;
  pdfExporter: PdfExporter;
  sharing: Sharing;
  singleSignOn: SingleSignOn;
  notifications: Notifications;
  filePicker: FilePicker;
  HtmlViewer: ComponentType<HtmlViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
