import { CutAction, type CutTable } from '../../../ports/ByteMover';
import { buildCutTable, type CutStep } from './cutTables';

/** What a state does with one character. */
export interface Move<State> {
  next: State;
  /** Up to two characters. The byte that was read unless given. */
  write?: string;
  endsRecord?: boolean;
}

export interface Machine<State> {
  table: CutTable;
  /** By the numbers that cuts report. */
  states: State[];
}

const ANY_OTHER = '\x80';

/**
 * Tabulates, on first use, every state that can be reached from `start`. States
 * are plain values. Bytes outside `alphabet` must all be treated alike, which
 * keeps this quick without a JIT.
 */
export function machineOf<State>(
  start: State,
  alphabet: string,
  move: (state: State, char: string) => Move<State>,
): () => Machine<State> {
  const states: State[] = [];
  const numbers = new Map<string, number>();
  let machine: Machine<State> | undefined;

  function numberOf(state: State): number {
    const key = JSON.stringify(state);
    const number = numbers.get(key) ?? states.push(state) - 1;

    numbers.set(key, number);
    return number;
  }

  function stepOf(state: State, char: string): CutStep {
    const { next, write = char, endsRecord } = move(state, char);

    return {
      next: numberOf(next),
      action: endsRecord ? CutAction.End : CutAction.None,
      write: write === char ? undefined : [...write].map(codeOf),
    };
  }

  function tabulate(): Machine<State> {
    const rows: CutStep[][] = [];

    for (numberOf(start); rows.length < states.length;) {
      const state = states[rows.length];
      const row = new Array<CutStep>(256).fill(stepOf(state, ANY_OTHER));

      for (const char of alphabet) {
        row[codeOf(char)] = stepOf(state, char);
      }
      rows.push(row);
    }

    const table = buildCutTable(rows.length, (at, byte) => rows[at][byte]);
    return { table, states };
  }

  return () => (machine ??= tabulate());
}

function codeOf(char: string): number {
  return char.charCodeAt(0);
}
