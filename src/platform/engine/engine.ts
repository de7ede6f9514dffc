import type { Spec } from '../../../modules/engine/spec/NativeEngine';
import type { Engine, EngineConnection, QueryResult } from '../../ports/Engine';

interface ResultJson extends QueryResult {
  nans: [row: number, column: number][];
}

export function createNativeEngine(native: Spec): Engine {
  return {
    async open(settings) {
      const database = await native.openDatabase(settings);

      return {
        connect: async () =>
          wrapConnection(native, await native.connect(database)),
        close: () => native.close(database),
      };
    },
  };
}

function wrapConnection(native: Spec, connection: number): EngineConnection {
  return {
    query: async sql => parseResult(await native.query(connection, sql)),
    interrupt: async () => native.interrupt(connection),
    close: () => native.close(connection),
  };
}

function parseResult(json: string): QueryResult {
  const { columns, rows, nans }: ResultJson = JSON.parse(json);

  for (const [row, column] of nans) {
    rows[row][column] = NaN;
  }
  return { columns, rows };
}
