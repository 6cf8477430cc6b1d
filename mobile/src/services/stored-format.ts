import { z } from 'zod';

const FIRST_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(FIRST_VERSION), data: z.unknown() });

/** Turns the data of one format version into that of the next. */
export type StorageMigration = (data: unknown) => unknown;

/**
 * The format of a value that exists only on this phone, and so must survive an app update.
 * `schema` describes the latest version. Append to `migrations` to raise the version by one.
 */
export function createStoredFormat<Value>(
  schema: z.ZodType<Value>,
  migrations: StorageMigration[],
) {
  const latestVersion = FIRST_VERSION + migrations.length;

  return {
    serializeValue: (value: Value) => JSON.stringify({ version: latestVersion, data: value }),

    /** Throws when `text` is damaged or was written by a newer app. */
    parseValue(text: string): Value {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      if (version > latestVersion) {
        throw new RangeError(`Stored format ${version} is newer than ${latestVersion}.`);
      }
      const pendingMigrations = migrations.slice(version - FIRST_VERSION);
      return schema.parse(pendingMigrations.reduce((value, migrate) => migrate(value), data));
    },
  };
}
