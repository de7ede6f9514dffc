import { t } from '../../../i18n';
import type { HttpHead, HttpHeaders, HttpReply } from '../../../ports/Network';
import { userMessage } from '../../common/errors';
import type { Claim } from '../access/Access';
import type { PeerExchange } from '../access/forPeers';
import { emptyReply, jsonReply, Refusal } from '../http/replies';
import type { ServingDeps } from '../SharingDeps';
import type { Offer, SharedSheet } from './wire';
import { writeCopy } from './writeCopy';

// A phone encodes each slice on its JavaScript thread, so they are kept small.
const SLICE_BYTES = 128 * 1024;

/** Serves whole sheets to another Longsheet. */
export class SheetCopies {
  constructor(private readonly deps: ServingDeps) {}

  readonly list = async (): Promise<HttpReply> => {
    const sheets: SharedSheet[] = this.deps.access
      .sharedSheets()
      .map(({ id, name, rowCount, byteSize }) => ({
        id,
        name,
        rowCount,
        byteSize,
      }));

    return jsonReply({ sheets });
  };

  /** Answers once the owner has approved and the copy is ready to fetch. */
  readonly offer = async (exchange: PeerExchange): Promise<HttpReply> => {
    const { access, approvals, library } = this.deps;
    const { connection, peer } = exchange;
    const sheetId = idIn(exchange);
    const claim = { peer, sheetIds: [sheetId] };

    const offer = approvals.handle(peer, connection.signal, (askOwner, outer) =>
      access.during(claim, outer, async signal => {
        await askOwner({ kind: 'copy', sheet: library.sheet(sheetId) }, signal);
        return this.prepare(claim, signal);
      }),
    );

    return offer.then(jsonReply, error => {
      throw new Refusal(403, userMessage(error));
    });
  };

  /** Each slice is read only when the peer has taken the one before. */
  readonly send = async (exchange: PeerExchange): Promise<void> => {
    const { handouts, ports } = this.deps;
    const { connection, headers, peer } = exchange;
    const id = idIn(exchange);

    const { parquetPath } = handouts.get(peer, id);
    const size = await this.sizeOf(parquetPath);
    const start = resumePoint(headers, size);

    await connection.writeHead(fileHead(id, start, size));

    for (let at = start; at < size; at += SLICE_BYTES) {
      const slice = await ports.files.readBytes(parquetPath, at, SLICE_BYTES);

      // This keeps the copy from expiring, and throws once it is withdrawn.
      handouts.get(peer, id);
      await connection.write(slice);
    }
  };

  readonly release = async (exchange: PeerExchange): Promise<HttpReply> => {
    this.deps.handouts.release(exchange.peer, idIn(exchange));
    return emptyReply();
  };

  private async prepare(claim: Claim, signal: AbortSignal): Promise<Offer> {
    const { database, handouts, overlays, paths, ports, sheets } = this.deps;

    await overlays.settled(signal, claim.sheetIds);
    const snapshot = await sheets.snapshot(claim.sheetIds[0]);
    const { sheet, margin } = snapshot;
    const parquetPath = paths.newScratch('.parquet');

    try {
      await writeCopy(database, snapshot, parquetPath, signal);
    } catch (error) {
      await ports.files.remove(parquetPath);
      throw error;
    }

    return {
      id: handouts.keep({ ...claim, parquetPath, rowCount: sheet.rowCount }),
      name: sheet.name,
      size: await this.sizeOf(parquetPath),
      fileColumn: sheet.columns.find(column => column.isFileColumn)?.index,
      margin: margin.map(({ row, col, text }) => ({ row, col, text })),
    };
  }

  private async sizeOf(path: string): Promise<number> {
    return (await this.deps.ports.files.stat(path))?.size ?? 0;
  }
}

/** The second part of `/sheets/ID/copy` or `/copies/ID`. */
function idIn({ path }: PeerExchange): string {
  return path.split('/')[2];
}

function resumePoint({ range = '' }: HttpHeaders, size: number): number {
  const start = Number(/^bytes=(\d+)-$/.exec(range)?.[1] ?? 0);
  if (start >= size) {
    throw new Refusal(416, t('sharing.refusal.malformed'));
  }
  return start;
}

function fileHead(id: string, start: number, size: number): HttpHead {
  return {
    status: start > 0 ? 206 : 200,
    headers: {
      'content-type': 'application/vnd.apache.parquet',
      'content-length': String(size - start),
      etag: `"${id}"`,
      ...(start > 0 && {
        'content-range': `bytes ${start}-${size - 1}/${size}`,
      }),
    },
  };
}
