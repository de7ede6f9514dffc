import {
  type ByteMover,
  type ByteRange,
  type ByteStream,
  type Cut,
  type CutRequest,
  type StreamSpec,
  type TextEncoding,
} from '../../../ports/ByteMover';
import type { Files } from '../../../ports/Files';
import type { SourceRange } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { onAbort, throwIfCancelled } from '../../common/cancellation';
import { UserError } from '../../common/errors';
import type { Paths } from '../../common/Paths';
import { readHead } from '../archives/readHead';
import { SPARE_DISK_BYTES } from '../limits';
import { CUT_ANYWHERE, NEVER_CUT } from './cutTables';
import { currentUri } from './lastingUris';

/** Enough of a file to tell its format by. */
export const HEAD_BYTES = 8192;

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

type SourceSpec = StreamSpec & { range: SourceRange };

interface Deps {
  bytes: ByteMover;
  files: Files;
  paths: Paths;
  signal: AbortSignal;
  newScratch(): string;
}

/** Reads stored ranges, whose `uri` the ports would not always understand. */
export class SourceReader {
  private readonly heads = new WeakMap<SourceRange, Promise<Uint8Array>>();
  private readonly copies = new Map<string, Promise<string>>();
  private readonly closers = new Set<() => Promise<void>>();

  constructor(private readonly deps: Deps) {
    onAbort(deps.signal, () => this.closers.forEach(close => close()));
  }

  /** The first bytes as they are now, inflated. */
  async rereadHead(range: SourceRange, length: number): Promise<Uint8Array> {
    return readHead(this.deps.files, await this.locate(range), length);
  }

  /** The first bytes, inflated and in UTF-8. Fewer at the end or at a fault. */
  async readHead(
    range: SourceRange,
    length: number,
    encoding: TextEncoding = 'utf-8',
  ): Promise<Uint8Array> {
    if (encoding !== 'utf-8') {
      const spec = { range, encoding, skip: 0, table: CUT_ANYWHERE };
      return this.readFirstCut(spec, length, length);
    }
    if (length > HEAD_BYTES) {
      return this.rereadHead(range, length);
    }

    // Telling what a file is takes several looks at its start.
    const head = this.heads.get(range) ?? this.rereadHead(range, HEAD_BYTES);
    this.heads.set(range, head);
    return (await head).subarray(0, length);
  }

  /** Up to `length` bytes of what a table writes before its first cut. */
  async readFirstCut(
    spec: SourceSpec,
    targetBytes: number,
    length: number,
  ): Promise<Uint8Array> {
    const { files, newScratch } = this.deps;
    const path = newScratch();

    await this.cutOnce(spec, { path, targetBytes, maxBytes: NO_LIMIT });
    return files.readBytes(path, 0, length).finally(() => files.remove(path));
  }

  /** Any inflated bytes. A compressed range is copied out whole, once. */
  async readBytes(
    range: SourceRange,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const { files } = this.deps;
    if (range.compression !== 'none') {
      return files.readBytes(await this.localPath(range), offset, length);
    }

    const { uri } = await this.locate(range);
    const available = Math.max(0, Math.min(length, range.length - offset));
    return files.readBytes(uri, range.offset + offset, available);
  }

  /** The stream closes by itself when the job is cancelled. */
  async openStream(spec: SourceSpec): Promise<ByteStream> {
    const { bytes, signal } = this.deps;
    const stream = await bytes.open({
      ...spec,
      range: await this.locate(spec.range),
    });

    let closing: Promise<void> | undefined;
    const close = () => (closing ??= stream.close());
    this.closers.add(close);
    if (signal.aborted) {
      await close();
    }

    return {
      next: request =>
        stream.next(request).finally(() => throwIfCancelled(signal)),
      close: () => close().finally(() => this.closers.delete(close)),
    };
  }

  /** A file of the inflated bytes that the engine can open. Copies if it must. */
  localPath(range: SourceRange): Promise<string> {
    const key = JSON.stringify(range);
    const path = this.copies.get(key) ?? this.findOrCopy(range);

    this.copies.set(key, path);
    return path;
  }

  private async findOrCopy(range: SourceRange): Promise<string> {
    const { uri, compression, length } = await this.locate(range);

    // The engine would take a path with these characters for a pattern.
    const isPlainPath = compression === 'none' && /^\/[^[*?]*$/.test(uri);
    if (isPlainPath && (await this.deps.files.stat(uri))?.size === length) {
      return uri;
    }

    const path = this.deps.newScratch();
    const maxBytes = Math.max(
      1,
      (await this.deps.files.freeBytes()) - SPARE_DISK_BYTES,
    );
    const { stop } = await this.cutOnce(
      { range, encoding: 'utf-8', skip: 0, table: NEVER_CUT },
      { path, targetBytes: NO_LIMIT, maxBytes },
    );

    if (stop !== 'end') {
      throw new UserError(
        t(
          stop === 'tooLong'
            ? 'importing.wouldFillDisk'
            : 'importing.damagedArchive',
        ),
      );
    }
    return path;
  }

  private async cutOnce(spec: SourceSpec, request: CutRequest): Promise<Cut> {
    const stream = await this.openStream(spec);
    return stream.next(request).finally(stream.close);
  }

  private async locate({ within, ...range }: SourceRange): Promise<ByteRange> {
    const uri = within
      ? await this.localPath(within)
      : currentUri(range.uri, this.deps.paths);

    return { ...range, uri };
  }
}
