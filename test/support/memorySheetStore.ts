import { TABLE_KEYS, type SheetStore } from '../../src/ports/SheetStore';

const copy = value => JSON.parse(JSON.stringify(value));

const matches = (record, where) =>
  Object.entries(where).every(([field, value]) => record[field] === value);

const keyOf = (table, record) => TABLE_KEYS[table].map(field => record[field]);

function compareKeys(a, b) {
  const at = a.findIndex((part, index) => part !== b[index]);
  return a[at] < b[at] ? -1 : 1;
}

export function createMemorySheetStore(): SheetStore {
  const tables = Object.fromEntries(
    Object.keys(TABLE_KEYS).map(name => [name, new Map()]),
  );

  return {
    open: async () => {},
    close: async () => {},

    async list(table, where = {}) {
      return [...tables[table].values()]
        .filter(record => matches(record, where))
        .sort((a, b) => compareKeys(keyOf(table, a), keyOf(table, b)))
        .map(copy);
    },

    async commit(changes) {
      for (const { put, record, remove, where } of copy(changes)) {
        if (put) {
          tables[put].set(JSON.stringify(keyOf(put, record)), record);
        } else {
          const kept = [...tables[remove]].filter(
            ([, old]) => !matches(old, where),
          );
          tables[remove] = new Map(kept);
        }
      }
    },
  };
}
