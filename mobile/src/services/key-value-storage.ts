/** Unencrypted storage that outlasts a restart. AsyncStorage implements it on a phone. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
