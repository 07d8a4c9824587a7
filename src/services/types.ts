import type { ComponentType } from 'react';
import type { CalendarDate } from '../contract/calendar';
import type { Unsubscribe } from '../types';

/** Where the backend is and how to reach it. */
export interface Backend {
  url: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
}

export interface FileEntry {
  name: string;
  isFolder: boolean;
  bytes: number;
}

/** Text files by relative path, in one folder that is left out of backups. */
export interface FileStore {
  /** Rejects when the file is missing. */
  read(path: string): Promise<string>;
  /** Makes missing folders. It is not atomic: a kill can leave part of the text. */
  write(path: string, text: string): Promise<void>;
  /** Rejects when `to` exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** A folder's direct entries. A missing folder is empty. */
  list(folder: string): Promise<FileEntry[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A yes or no that changes over time. Listeners hear changes only. */
export interface Signal {
  current(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface TokenStore {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The chart that a tap opens. */
  symbol: string;
}

export interface Notifier {
  requestPermission(): Promise<NotificationPermission>;
  getStatus(): Promise<NotificationPermission>;
  notify(notification: LocalNotification): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Hears each tapped notification's symbol, the one that launched the app included. */
  onTap(listener: (symbol: string) => void): Unsubscribe;
}

export interface BackgroundChecks {
  /** Asks the system to run `task` about every 15 minutes. */
  register(task: () => Promise<void>): void;
}

export interface BillingStatus {
  premium: boolean;
}

/** A cancelled purchase resolves with the status unchanged; a refusal rejects. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

export interface CrashReporter {
  report(error: unknown): void;
}

export interface ArticleViewProps {
  url: string;
  /** Hears the address of each page that the reader moves to. */
  onVisit?(url: string): void;
  onLoad(): void;
  /** The view is of no more use: mount a new one to try again. */
  onError(): void;
}

/** A date picker that is open for as long as it is mounted. */
export interface DateChooserProps {
  value: CalendarDate;
  latest: CalendarDate;
  onChoose(date: CalendarDate): void;
  onDismiss(): void;
}

export interface AdBannerProps {
  consent: boolean;
}

/** Everything that the app needs from outside itself. Only an entry point chooses these. */
export interface Services {
  backend: Backend;
  files: FileStore;
  keyValue: KeyValueStore;
  /** Whether the device has a network. */
  online: Signal;
  /** Whether the app is in the foreground. */
  visible: Signal;
  clock: Clock;
  tokens: TokenStore;
  notifier: Notifier;
  background: BackgroundChecks;
  crashes: CrashReporter;
  /** Null where purchases are unavailable. */
  billing: Billing | null;
  ArticleView: ComponentType<ArticleViewProps>;
  DateChooser: ComponentType<DateChooserProps>;
  /** Null where there are no ads. */
  AdBanner: ComponentType<AdBannerProps> | null;
}
