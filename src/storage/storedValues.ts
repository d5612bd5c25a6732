import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Statement, Storage } from './storage';

/** A JSON value on this phone. A `shop` value is removed with the shop's data; a `device` one stays. */
export interface StoredValue<Value> {
  key: string;
  scope: 'device' | 'shop';
  defaultValue: Value;
}

export interface StoredValues {
  /** Each value's JSON by key. */
  store: StoreApi<Record<string, string>>;
  getValue<Value>(storedValue: StoredValue<Value>): Value;
  /** Saves `value`, in one transaction with `otherStatements`. */
  setValue<Value>(
    storedValue: StoredValue<Value>,
    value: Value,
    otherStatements?: Statement[],
  ): Promise<void>;
  /** Removes every `shop` value, in one transaction with `otherStatements`. */
  clearShopValues(otherStatements: Statement[]): Promise<void>;
}

export function parseStoredValue<Value>(storedValue: StoredValue<Value>, json?: string): Value {
  return json === undefined ? storedValue.defaultValue : JSON.parse(json);
}

async function selectValues(storage: Storage): Promise<Record<string, string>> {
  const rows = await storage.query<{ key: string; data: string }>('SELECT * FROM stored_values');
  return Object.fromEntries(rows.map(({ key, data }) => [key, data]));
}

export async function loadStoredValues(storage: Storage): Promise<StoredValues> {
  const initialValues = await selectValues(storage);
  const store = createStore(() => initialValues);
  return {
    store,
    getValue: (storedValue) => parseStoredValue(storedValue, store.getState()[storedValue.key]),
    async setValue({ key, scope }, value, otherStatements = []) {
      const data = JSON.stringify(value);
      const sql = 'INSERT OR REPLACE INTO stored_values (key, scope, data) VALUES (?, ?, ?)';
      await storage.write([...otherStatements, { sql, params: [key, scope, data] }]);
      store.setState({ [key]: data });
    },
    async clearShopValues(otherStatements) {
      const sql = "DELETE FROM stored_values WHERE scope = 'shop'";
      await storage.write([...otherStatements, { sql, params: [] }]);
      store.setState(await selectValues(storage), true);
    },
  };
}
