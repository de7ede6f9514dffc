import { CutAction, type CutTable } from '../../../ports/ByteMover';
import { packOutputBytes } from './cutTables';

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

const ALL_BYTES = Array.from({ length: 256 }, (_, byte) => byte);

/**
 * Tabulates, on first use, every state that can be reached from `start`. States
 * are plain values. `move` is called once for each of `characterClasses`, and
 * once for all other bytes, so it must treat the members of a class alike. That
 * keeps this fast without a JIT.
 */
export function machineOf<State>(
  start: State,
  characterClasses: Iterable<string>,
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

  /** `output` is null when the input byte is copied. */
  function getTransition(stateNumber: number, char: string) {
    const state = states[stateNumber];
    const { next, write = char, endsRecord } = move(state, char);

    return {
      next: next === state ? stateNumber : numberOf(next),
      action: endsRecord ? CutAction.End : CutAction.None,
      output:
        write === char ? null : packOutputBytes(write.split('').map(codeOf)),
    };
  }

  function buildRow(stateNumber: number) {
    const fallback = getTransition(stateNumber, ANY_OTHER);
    const row = {
      next: fillRow(fallback.next),
      action: fillRow(fallback.action),
      output:
        fallback.output === null ? ALL_BYTES.slice() : fillRow(fallback.output),
    };

    for (const characters of characterClasses) {
      const { next, action, output } = getTransition(
        stateNumber,
        characters[0],
      );

      for (let index = 0; index < characters.length; index++) {
        const byte = characters.charCodeAt(index);
        row.next[byte] = next;
        row.action[byte] = action;
        row.output[byte] = output ?? byte;
      }
    }
    return row;
  }

  function buildMachine(): Machine<State> {
    const next: number[] = [];
    const action: CutAction[] = [];
    const output: number[] = [];

    // Building a row appends the states that it reaches.
    for (let index = numberOf(start); index < states.length; index++) {
      const row = buildRow(index);
      next.push(...row.next);
      action.push(...row.action);
      output.push(...row.output);
    }

    const isCopy = output.every((byte, index) => byte === index % 256);
    const table = { start: 0, next, action, output: isCopy ? null : output };
    return { table, states };
  }

  return () => (machine ??= buildMachine());
}

function fillRow<T>(value: T): T[] {
  return new Array<T>(256).fill(value);
}

function codeOf(char: string): number {
  return char.charCodeAt(0);
}
