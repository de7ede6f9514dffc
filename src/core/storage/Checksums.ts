import pLimit from 'p-limit';
import { t } from '../../i18n';
import type { Engine, EngineConnection } from '../../ports/Engine';
import type { Chunk } from '../../ports/records/sheet';
import {
  Cancelled,
  looksDamaged,
  rawMessage,
  UserError,
} from '../common/errors';
import type { Foundation } from '../Foundation';
import { sharedWork } from '../sheets/sharedWork';

/** Gives the sheet's id and the file's name. */
const SHEET_FILE = /\/(\w+)\/(\w+-\w+\.parquet)/g;

/**
 * The engine trusts its files: a damaged one can give wrong values or crash the
 * app. So a file from an earlier run is checked before a query first reads it.
 */
export class Checksums {
  private readonly unchecked = new Map<string, () => Promise<void>>();

  constructor(private readonly deps: Omit<Foundation, 'database'>) {}

  /** `repair` is for a file that can be made again. */
  checkBeforeUse(chunk: Chunk, repair?: () => Promise<void>): void {
    if (chunk.checksum) {
      this.unchecked.set(
        chunk.fileName,
        sharedWork(() => this.check(chunk, repair)),
      );
    }
  }

  guard(engine: Engine): Engine {
    return {
      open: async settings => {
        const instance = await engine.open(settings);

        return {
          connect: async () => this.guardConnection(await instance.connect()),
          close: () => instance.close(),
        };
      },
    };
  }

  private guardConnection(connection: EngineConnection): EngineConnection {
    let isInterrupted = false;

    return {
      query: async sql => {
        isInterrupted = false;
        if (this.unchecked.size > 0) {
          await this.checkFilesIn(sql, () => isInterrupted);
        }

        return connection.query(sql).catch(error => {
          const [file] = rawMessage(error).matchAll(SHEET_FILE);
          throw file && looksDamaged(error) ? this.damaged(file[1]) : error;
        });
      },

      interrupt() {
        isInterrupted = true;
        return connection.interrupt();
      },

      close: () => connection.close(),
    };
  }

  private async checkFilesIn(sql: string, isInterrupted: () => boolean) {
    const inTurn = pLimit(this.deps.ports.device.cores);
    const checks = [...sql.matchAll(SHEET_FILE)].flatMap(
      ([, , fileName]) => this.unchecked.get(fileName) ?? [],
    );

    await Promise.all(
      checks.map(check =>
        inTurn(() =>
          isInterrupted() ? Promise.reject(new Cancelled()) : check(),
        ),
      ),
    );
  }

  private async check(
    { sheetId, fileName, checksum }: Chunk,
    repair?: () => Promise<void>,
  ): Promise<void> {
    const { ports, paths } = this.deps;
    const path = `${paths.sheet(sheetId)}/${fileName}`;

    if ((await ports.files.sha256(path).catch(() => null)) !== checksum) {
      await repair?.();
      throw repair
        ? new UserError(t('errors.repairing'))
        : this.damaged(sheetId);
    }
    this.unchecked.delete(fileName);
  }

  /** Names the sheet, since a formula or a question may be reading another's. */
  private damaged(sheetId: string): UserError {
    const { name } = this.deps.library.sheet(sheetId);
    return new UserError(t('errors.damagedSheet', { name }));
  }
}
