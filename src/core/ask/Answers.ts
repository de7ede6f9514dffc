import { t } from '../../i18n';
import type { Aggregation } from '../../ports/records/pivot';
import { Watched } from '../common/Watched';
import { sqlText } from '../engine/sql';
import type { Foundation } from '../Foundation';
import { figureText, isWorkedOut } from './answerFigures';
import type { Correction } from './query/corrections';
import type { ResultFile } from './query/runQuery';

export interface Answer extends ResultFile {
  aggregations: (Aggregation | null)[];
  correction: Correction | null;
}

/** A result can be gigabytes, so older ones are dropped, to be run again. */
const KEPT_ANSWERS = 10;

const MAX_TEXT_LENGTH = 2000;

/** The results of this run of the app, by request id, oldest first. */
export class Answers {
  readonly state = new Watched<ReadonlyMap<string, Answer>>(new Map());

  constructor(private readonly deps: Foundation) {}

  async keep(requestId: string, answer: Answer): Promise<void> {
    this.state.set(new Map(this.state.get()).set(requestId, answer));

    const stale = [...this.state.get().keys()].slice(0, -KEPT_ANSWERS);
    await Promise.all(stale.map(id => this.drop(id)));
  }

  async drop(requestId: string): Promise<void> {
    const kept = new Map(this.state.get());
    const answer = kept.get(requestId);

    if (answer) {
      kept.delete(requestId);
      this.state.set(kept);
      await this.deps.ports.files.remove(answer.parquetPath);
    }
  }

  /** An answer of one value as text. Null for a table. */
  async asText(answer: Answer): Promise<string | null> {
    if (answer.rowCount !== 1) {
      return null;
    }

    const [[type, ...cells]] = await this.deps.database.rows<
      [string, ...(string | null)[]]
    >(
      `SELECT typeof(#1), left(COLUMNS(*)::VARCHAR, ${MAX_TEXT_LENGTH + 1})
       FROM read_parquet(${sqlText(answer.parquetPath)})`,
      { lane: 'page' },
    );

    const value = cells[0] ?? t('ask.answer.noValue');
    if (cells.length > 1 || value.length > MAX_TEXT_LENGTH) {
      return null;
    }

    const isFigure =
      isWorkedOut(answer.aggregations[0]) ||
      type === 'DOUBLE' ||
      value.includes('.');

    return isFigure ? figureText(value, type) : value;
  }
}
