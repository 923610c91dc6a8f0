import type { ComponentType } from 'react';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface Network {
  fetch(url: string, init?: RequestInit): Promise<Response>;
  /** Calls the listener with the present state, then at each change. Returns a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface SecureStorage {
  /** Rejects while the phone is locked, which does not mean that the value is missing. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AsyncStorage. Android caps it at 6 MB, so it holds only the queue, the live recording and small preferences. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Files in the document directory, by relative name, because its absolute path changes when the app is updated. */
export interface FileStorage {
  readText(name: string): Promise<string | null>;
  readBytes(name: string): Promise<Uint8Array | null>;
  /** A URI from which an image view can load the file, or null if the file does not exist. */
  getUri(name: string): Promise<string | null>;
  /** Makes the folders on the way. A crash leaves the old content or the new, never a mix. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(name: string): Promise<void>;
  /** The names of the files directly in a folder. */
  list(folder: string): Promise<string[]>;
}

export interface CrashReporter {
  /** `where` is a fixed phrase such as "sync". Pass no place, token or address. */
  report(error: unknown, where: string): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface WebBrowser {
  open(url: string): Promise<void>;
  /** Where a provider's sign-in comes back to. */
  returnUrl: string;
  /** Resolves with the address that the sign-in came back to, or null if the user closed it. */
  signIn(url: string): Promise<string | null>;
}

export interface DateInputProps {
  label: string;
  /** A day such as "2026-09-12", as are the limits. */
  value: string;
  min?: string;
  max?: string;
  onChange(day: string): void;
}

export interface BaseServices {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  newId(): string;
  /** The units that the phone's region uses. */
  localeUnits: 'metric' | 'imperial';
  network: Network;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  files: FileStorage;
  crashes: CrashReporter;
  /** Hands a file to another app. */
  share(file: SharedFile): Promise<void>;
  browser: WebBrowser;
  DateInput: ComponentType<DateInputProps>;
}
