export interface Storage {
  keys(): Promise<readonly string[]>;
  /** The values in the order of the keys, null for a missing one. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Rejects when the store is full. */
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Another browser tab wrote or removed this key. */
  onChangeElsewhere?(listener: (key: string) => void): () => void;
}

/** Holds the sign-in tokens. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
