import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { deviceValues } from '../schema';

export interface DeviceValue<Value> {
  readValue: (reader: Reader) => Promise<Value | null>;
  writeValue: (transaction: Transaction, value: Value) => Promise<void>;
  deleteValue: (transaction: Transaction) => Promise<void>;
}

/** Declares the type of the JSON value that is stored under `key`. */
export function defineDeviceValue<Value>(key: string): DeviceValue<Value> {
  const hasKey = eq(deviceValues.key, key);
  return {
    readValue: async ({ orm }) => {
      const row = await orm.select().from(deviceValues).where(hasKey).get();
      return row ? (row.value as Value) : null;
    },
    writeValue: async ({ orm }, value) => {
      await orm
        .insert(deviceValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
    },
    deleteValue: async ({ orm }) => {
      await orm.delete(deviceValues).where(hasKey);
    },
  };
}
