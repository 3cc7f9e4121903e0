import type { z } from 'zod';
import { parseJson } from '@/core/json';
import type { Storage } from '../devices/storage';

/** Every stored value starts with the version of its format. */
const FORMAT_MARK = '1:';

export interface Records {
  /** The records whose keys start with `name/`. */
  within(name: string): Records;
  keys(): Promise<string[]>;
  /** Undefined for a record that is missing or unreadable. */
  read<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.output<Schema> | undefined>;
  readMany<Schema extends z.ZodType>(
    keys: readonly string[],
    schema: Schema,
  ): Promise<(z.output<Schema> | undefined)[]>;
  /** Makes room if it has to, and rejects when none can be made. */
  write(key: string, value: unknown): Promise<void>;
  /** For what can be fetched again: rejects rather than push anything else out. */
  writeIfRoom(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  onChangeElsewhere(listener: (key: string) => void): () => void;
}

/** Versioned, validated JSON on the device. `makeRoom` answers whether it freed anything. */
export function createRecords(
  storage: Storage,
  makeRoom: () => Promise<boolean>,
  prefix = 'thrum/',
): Records {
  const whole = (key: string) => prefix + key;

  const readMany: Records['readMany'] = async (keys, schema) => {
    const texts = keys.length > 0 ? await storage.read(keys.map(whole)) : [];
    return texts.map((text) =>
      text?.startsWith(FORMAT_MARK) ? parseJson(schema, text.slice(FORMAT_MARK.length)) : undefined,
    );
  };

  const writeIfRoom = (key: string, value: unknown) =>
    storage.write(whole(key), FORMAT_MARK + JSON.stringify(value));

  const write = (key: string, value: unknown): Promise<void> =>
    writeIfRoom(key, value).catch(async (error) => {
      if (!(await makeRoom())) throw error;
      return write(key, value);
    });

  return {
    within: (name) => createRecords(storage, makeRoom, `${prefix}${name}/`),
    keys: async () =>
      (await storage.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    read: async (key, schema) => (await readMany([key], schema))[0],
    readMany,
    write,
    writeIfRoom,
    remove: async (keys) => (keys.length > 0 ? storage.remove(keys.map(whole)) : undefined),
    onChangeElsewhere(listener) {
      const stop = storage.onChangeElsewhere?.(
        (key) => key.startsWith(prefix) && listener(key.slice(prefix.length)),
      );
      return () => stop?.();
    },
  };
}

/** The keys that are whole numbers, in their order. */
export const numberedKeys = (keys: string[]) =>
  keys.filter((key) => /^\d+$/.test(key)).sort((a, b) => Number(a) - Number(b));
