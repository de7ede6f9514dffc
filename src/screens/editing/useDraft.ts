import { useEffect, useRef, useState } from 'react';
import type { CellPosition } from '../../components/grid/types';
import { Cancelled, userMessage } from '../../core/common/errors';
import { typingAtEnd, type Typing } from '../../core/formulas/writing/typing';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { FormulaColumn } from '../../ports/records/edit';
import { useOpenSheet } from '../sheet/SheetContext';

export type Target =
  | { kind: 'cell'; cell: CellPosition }
  /** Without a column, it is a new one. */
  | { kind: 'column'; column?: FormulaColumn };

/** What is being typed in the formula bar. */
export interface Draft extends Typing {
  target: Target;
  /** The text that would change nothing. */
  original: string | null;
  /** Grows when a key or a tap on the grid inserts text, to bring the caret back. */
  insertions: number;
  error: string | null;
  isSaving: boolean;
}

export type Drafting = ReturnType<typeof useDraft>;

export function useDraft() {
  const { focusGrid } = useOpenSheet();
  const [draft, setDraft] = useState<Draft | null>(null);
  const saving = useRef<AbortController>(null);

  const isChanged = !!draft && draft.text !== draft.original;
  useDiscardGuard(isChanged);
  useEffect(() => () => saving.current?.abort(), []);

  function patch(changes: Partial<Draft>) {
    setDraft(current => current && { ...current, ...changes });
  }

  function close() {
    saving.current?.abort();
    setDraft(null);
    focusGrid();
  }

  /** Resolves to whether the work got through. If not, the text stays, with the reason. */
  async function attempt(work: (signal: AbortSignal) => Promise<unknown>) {
    saving.current = new AbortController();
    patch({ isSaving: true, error: null });

    try {
      await work(saving.current.signal);
      return true;
    } catch (error) {
      patch({ error: error instanceof Cancelled ? null : userMessage(error) });
      return false;
    } finally {
      patch({ isSaving: false });
    }
  }

  return {
    draft,
    isChanged,
    patch,
    close,
    attempt,
    stopSaving: () => saving.current?.abort(),

    open(target: Target, text: string, original: string | null = text) {
      setDraft({
        ...typingAtEnd(text),
        target,
        original,
        insertions: 0,
        error: null,
        isSaving: false,
      });
    },

    insert(typing: Typing) {
      patch({
        ...typing,
        error: null,
        insertions: (draft?.insertions ?? 0) + 1,
      });
    },
  };
}
