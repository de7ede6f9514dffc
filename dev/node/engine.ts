import {
  DuckDBDecimalValue,
  DuckDBInstance,
  type DuckDBConnection,
  type DuckDBValue,
} from '@duckdb/node-api';
import type {
  Engine,
  EngineConnection,
  EngineValue,
} from '../../src/ports/Engine';

/** The phone's DuckDB version, through its Node binding. */
export const nodeEngine: Engine = {
  async open(settings) {
    const instance = await DuckDBInstance.create(':memory:', settings);

    return {
      connect: async () => wrapConnection(await instance.connect()),
      close: async () => instance.closeSync(),
    };
  },
};

function wrapConnection(connection: DuckDBConnection): EngineConnection {
  let running: Promise<unknown> | null = null;

  async function interrupt(): Promise<void> {
    if (running) {
      connection.interrupt();
    }
  }

  return {
    async query(sql) {
      const reading = connection.runAndReadAll(sql);
      running = reading;

      try {
        const reader = await reading;
        const rows = reader.getRows().map(row => row.map(toEngineValue));
        return { columns: reader.columnNames(), rows };
      } finally {
        running = null;
      }
    },

    interrupt,

    async close() {
      await Promise.allSettled([interrupt(), running]);
      connection.closeSync();
    },
  };
}

function toEngineValue(value: DuckDBValue): EngineValue {
  if (typeof value === 'bigint' || value instanceof DuckDBDecimalValue) {
    return Number(value.toString());
  }
  if (typeof value === 'object' && value !== null) {
    throw new Error(`Cast ${value.constructor.name} to VARCHAR in the query`);
  }
  return value;
}
