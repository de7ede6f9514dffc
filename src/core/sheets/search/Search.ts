import type { LiveView } from '../LiveView';
import { sharedWork } from '../sharedWork';
import type { Workspace } from '../Workspace';
import { createMatcher, type Matcher, type TextRange } from './matcher';
import { MatchIndex, type CellPlace } from './MatchIndex';

export interface SearchQuery {
  text: string;
  /** The columns to look in, in the order that they are shown. */
  columns: readonly number[];
}

export interface Match extends CellPlace {
  /** Its number among the matches, from 0. */
  index: number;
}

/** The cells of a view that hold a text, row by row in the view's order. */
export class Search {
  private readonly matcher: Matcher;

  constructor(
    private readonly work: Workspace,
    private readonly view: LiveView,
    private readonly query: SearchQuery,
  ) {
    const isLog = view.columns.some(column => column.isFileColumn);
    this.matcher = createMatcher(query.text, isLog);
  }

  private readonly matches = sharedWork(async () => {
    const current = await this.view.current();
    const columns = this.query.columns.filter(
      column => column < current.rows.columns.length,
    );

    const matches = new MatchIndex(this.work, current, columns, this.matcher);
    if (this.query.text !== '') {
      await matches.build();
    }
    return matches;
  });

  /** The parts of a cell's text that match. */
  readonly highlights = (text: string): TextRange[] =>
    this.matcher.highlights(text);

  async total(signal?: AbortSignal): Promise<number> {
    return (await this.matches(signal)).total;
  }

  async at(index: number, signal?: AbortSignal): Promise<Match | null> {
    const place = await (await this.matches(signal)).find(index, signal);
    return place && { ...place, index };
  }

  /** The first match after a cell, wrapping. Column -1 is before its row. */
  async next(from: CellPlace | null, signal?: AbortSignal) {
    const { before, isMatch } = await this.locate(from, signal);
    return this.wrapped(isMatch ? before + 1 : before, signal);
  }

  async previous(from: CellPlace | null, signal?: AbortSignal) {
    const { before } = await this.locate(from, signal);
    return this.wrapped(before - 1, signal);
  }

  close(): Promise<void> {
    return this.work.close();
  }

  private async locate(from: CellPlace | null, signal?: AbortSignal) {
    const matches = await this.matches(signal);
    return from ? matches.locate(from, signal) : { before: 0, isMatch: false };
  }

  private async wrapped(index: number, signal?: AbortSignal) {
    const total = await this.total(signal);
    return total === 0 ? null : this.at((index + total) % total, signal);
  }
}
