/** Synchronous and durable: the part of MMKV that the app uses. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}
