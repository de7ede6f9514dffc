import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useStableCallback } from '../../../components/grid/input/useStableCallback';
import type { MatchFinder } from '../../../components/grid/types';
import type {
  Match,
  Search,
  SearchQuery,
} from '../../../core/sheets/search/Search';
import { useQuery } from '../../../hooks/useQuery';
import { useOpenSheet } from '../SheetContext';

const SEARCHED_AFTER_MS = 120;

export type SheetSearch = ReturnType<typeof useSearch>;

/** How to find the match that the user is going to. */
interface Move {
  search: Search;
  find(signal: AbortSignal): Promise<Match | null>;
  /** Known for a step from another match, so quick steps add up. */
  index?: number;
  /** False when only the cells changed, which must not move the screen. */
  reveals: boolean;
}

export function useSearch(isOpen: boolean) {
  const { columns } = useOpenSheet();
  const [text, setText] = useState('');
  const [scope, setScope] = useState<number | null>(null);
  const [typed] = useDebounce(text, SEARCHED_AFTER_MS);

  const column = columns.find(({ index }) => index === scope);
  const isActive = isOpen && text !== '' && typed !== '';
  const query = useMemo(() => {
    const searched = column ? [column] : columns;
    return isActive
      ? { text: typed, columns: searched.map(({ index }) => index) }
      : null;
  }, [isActive, typed, column, columns]);

  const { search, match, step } = useMatches(query);
  const total = useQuery(
    useMemo(
      () => (search ? (signal: AbortSignal) => search.total(signal) : null),
      [search],
    ),
  );

  const findMatches = useMemo<MatchFinder | undefined>(
    () =>
      search &&
      ((cell, index) =>
        !column || column.index === index ? search.highlights(cell) : []),
    [search, column],
  );

  return {
    text,
    setText,
    /** The one column that is searched, if not all. */
    column,
    setScope,
    findMatches,
    step,
    isCounting:
      text !== '' &&
      (typed !== text || total.loading || match.data?.search !== search),
    total: total.data,
    index: match.data?.found?.index,
    error: total.error ?? match.error,
  };
}

function useMatches(query: SearchQuery | null) {
  const { table, settledRevision, selection, arrangement, reveal } =
    useOpenSheet();
  const [move, setMove] = useState<Move>();
  const last = useRef({ table, query });

  const startingRow = useStableCallback(
    (isNew: boolean) =>
      (isNew ? undefined : selection?.anchor.row) ??
      arrangement.getPosition().row,
  );
  const show = useStableCallback(({ position, column }: Match) =>
    reveal({ row: position, column }),
  );

  useEffect(() => {
    const before = last.current;
    last.current = { table, query };
    if (!query) {
      return;
    }

    const search = table.search(query);
    const isNewView = before.table !== table;
    const reveals = isNewView || before.query !== query;
    const from = isNewView
      ? null
      : { position: startingRow(reveals), column: -1 };
    setMove({ search, reveals, find: signal => search.next(from, signal) });

    return () => {
      setMove(undefined);
      void search.close();
    };
  }, [table, query, settledRevision, startingRow]);

  const match = useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        const found = await move?.find(signal);
        if (found && move?.reveals && !signal.aborted) {
          show(found);
        }
        return { found, search: move?.search };
      },
      [move, show],
    ),
  );

  function step(by: 1 | -1, total: number) {
    if (!move) {
      return;
    }

    const { search } = move;
    const found = match.data?.found;
    const from = selection && {
      position: selection.anchor.row,
      column: selection.anchor.column,
    };
    const isOnMatch =
      !from ||
      (from.position === found?.position && from.column === found.column);
    const current = match.loading
      ? move.index
      : isOnMatch
        ? found?.index
        : undefined;

    if (current === undefined) {
      const way = by > 0 ? 'next' : 'previous';
      setMove({
        search,
        reveals: true,
        find: signal => search[way](from, signal),
      });
    } else {
      const index = (current + by + total) % total;
      setMove({
        search,
        reveals: true,
        index,
        find: signal => search.at(index, signal),
      });
    }
  }

  return { search: move?.search, match, step };
}
