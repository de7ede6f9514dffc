import type { CutTable } from '../../../ports/ByteMover';
import type { KnownLog, LogEnd } from '../../../ports/records/log';
import type { SourcePosition } from '../../../ports/records/sheet';
import type { Change } from '../../../ports/SheetStore';
import { t } from '../../../i18n';
import { formatCount } from '../../common/format';
import type { Batch, ImportTools, SkippedFile, TableReader } from '../Format';
import { NEVER_CUT } from '../sources/cutTables';
import type { Piece, Segment } from '../sources/Segment';
import { SegmentReader } from '../sources/SegmentReader';
import { leadsOf } from './definitions';
import { entryTable, LINE_TABLE } from './entryTables';
import type { LogSettings } from './LogSettings';
import { LogCells } from './rows/LogCells';
import type { LogText } from './rows/LogRows';
import { findDirectives } from './rows/w3cRows';
import { checkNotRotated } from './scan/checkNotRotated';

interface LogSegment extends Segment {
  log: number;
}

/** With how far each log has been read, so that a kill loses none of that. */
interface LogPosition extends SourcePosition {
  ends?: LogEnd[];
}

/** A table of entries takes longer to hand over than such a file to copy. */
const SMALL_FILE_BYTES = 500_000;

/** Reads logs one after another, and keeps track of where each one ends. */
export class LogReader implements TableReader {
  private readonly reader: SegmentReader<LogSegment>;
  private readonly ends: LogEnd[];
  private readonly texts = new WeakMap<Piece, LogText>();
  private latestPieces: Piece<LogSegment>[] = [];

  constructor(
    private readonly settings: LogSettings,
    private readonly tools: ImportTools,
    from: LogPosition | null,
  ) {
    const { logs, reads, columns, keepsDamaged } = settings;
    const cells = new LogCells(columns, tools);

    const segments = reads.map(({ log, range }) => {
      const { offset: skip, line: firstLine, encoding } = logs[log].end;
      return { log, range, skip, firstLine, encoding };
    });

    this.ends = [...(from?.ends ?? logs.map(({ end }) => end))];
    this.reader = new SegmentReader(
      segments,
      {
        keepsDamaged,
        table: segment => this.tableOf(segment),
        check: piece => this.note(piece),
        convert: (pieces, write) => cells.write(this.textsOf(pieces), write),
      },
      tools,
      from,
    );
  }

  async next(targetBytes: number): Promise<Batch | null> {
    const endsBefore = [...this.ends];

    this.latestPieces = [];
    const batch = await this.reader.next(targetBytes);
    if (!batch) {
      return null;
    }

    // Bad text fails this first, and `recover` is offered only failures of `convert`.
    const following = this.followDirectives();
    await Promise.allSettled([following]);

    const end: LogPosition = { ...batch.end, ends: [...this.ends] };
    return {
      ...batch,
      end,
      convert: write => following.then(() => batch.convert(write)),
      async recover(error) {
        const start = await batch.recover?.(error);
        return start ? { ...start, ends: endsBefore } : null;
      },
    };
  }

  passedOver(): SkippedFile[] {
    const logs = this.settings.reads.map(({ log }) => this.logAt(log));
    return [...this.settings.passedOver, ...damagedFiles(logs)];
  }

  async bookkeeping(sheetId: string): Promise<Change[]> {
    const { settings, tools } = this;
    const { folder } = settings;
    if (!folder) {
      return [];
    }

    await checkNotRotated(settings, folder, tools);

    const logs = settings.logs.map((_, at) => this.logAt(at));
    const { format } = logs[logs.length - 1];
    const record = { sheetId, ...folder, format, logs };

    return [{ put: 'logSources', record }];
  }

  close(): Promise<void> {
    return this.reader.close();
  }

  private tableOf({ log, range }: LogSegment): CutTable {
    const { format, size } = this.settings.logs[log];
    const leads = leadsOf(format);
    const isSmall = range.compression !== 'gzip' && size < SMALL_FILE_BYTES;

    if (isSmall && this.settings.reads.length > 1) {
      return NEVER_CUT;
    }
    return leads ? entryTable(leads) : LINE_TABLE;
  }

  private note(piece: Piece<LogSegment>): void {
    const { segment, path, offset, firstLine, encoding, cut } = piece;
    const isDamaged = cut.stop === 'truncated' || cut.stop === 'corrupt';

    this.ends[segment.log] = {
      offset: offset + cut.bytes,
      line: firstLine + cut.lineFeeds,
      encoding,
      directives: this.ends[segment.log].directives,
      ...(isDamaged && { isDamaged }),
    };

    const log = this.settings.logs[segment.log];
    this.texts.set(piece, { path, firstLine, log });
    this.latestPieces.push(piece);
  }

  /** What a `#Fields` line says holds on into the pieces after it. */
  private async followDirectives(): Promise<void> {
    const pieces = this.latestPieces.filter(
      ({ segment, cut }) =>
        cut.bytes > 0 && this.settings.logs[segment.log].format === 'w3c',
    );
    const texts = this.textsOf(pieces);
    const found =
      texts.length > 0 ? await findDirectives(texts, this.tools) : [];

    pieces.forEach(({ segment: { log } }, at) => {
      const sections = [{ ...this.ends[log].directives, place: 0 }];
      for (const change of found[at]) {
        sections.push({ ...sections[sections.length - 1], ...change });
      }

      const { fields, date } = sections[sections.length - 1];
      this.ends[log] = { ...this.ends[log], directives: { fields, date } };
      texts[at].sections = sections;
    });
  }

  private textsOf(pieces: Piece[]): LogText[] {
    return pieces.flatMap(piece => this.texts.get(piece) ?? []);
  }

  private logAt(at: number): KnownLog {
    const log = this.settings.logs[at];
    const end = this.ends[at];

    return end.offset > log.end.offset
      ? { ...log, end, lastRow: { file: log.name } }
      : { ...log, end };
  }
}

export function damagedFiles(logs: KnownLog[]): SkippedFile[] {
  return logs
    .filter(({ end }) => end.isDamaged)
    .map(({ name, end }) => ({
      name,
      reason: t('logs.damaged', { line: formatCount(end.line) }),
    }));
}
