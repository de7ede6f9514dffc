import { CutAction, type CutTable } from '../../../ports/ByteMover';
import { buildCutTable, type CutStep } from '../sources/cutTables';
import { openingParts } from './patterns';

const LINE_FEED = 10;

/** One character or class, and how often it may come. */
const ATOM = /(\[[^\]]+\]|\\.|.)(\?|\*|\{\d\})?/g;

export const LINE_TABLE = buildCutTable(1, (_, byte) => ({
  next: 0,
  action: byte === LINE_FEED ? CutAction.End : CutAction.None,
}));

const tables = new Map<string[], CutTable>();

/** Cuts only before a line that opens an entry, so no stack trace is parted. */
export function entryTable(leads: string[]): CutTable {
  const table = tables.get(leads) ?? buildEntryTable(leads);

  tables.set(leads, table);
  return table;
}

/** A state is what the line must still match of each opening that it may be. */
function buildEntryTable(leads: string[]): CutTable {
  const [firsts, stamps] = openingParts(leads);
  const openings = firsts.flatMap(first =>
    stamps.map(stamp => spellOutCounts(first + stamp)),
  );

  const states = [openings];
  const numbers = new Map<string, number>();

  function stepTo(remainders: string[]): CutStep {
    if (remainders.includes('')) {
      return { ...stepTo([]), action: CutAction.Confirm };
    }

    const state = [...new Set(remainders)].sort();
    const next = numbers.get(state.join('\n')) ?? states.push(state) - 1;
    numbers.set(state.join('\n'), next);
    return { next };
  }

  const examples = examplesFor(openings);
  const rows: Map<string, CutStep>[] = [];

  while (rows.length < states.length) {
    const state = states[rows.length];
    const steps = [...new Set(examples)].map(
      char => [char, stepTo(state.flatMap(rest => after(rest, char)))] as const,
    );
    rows.push(new Map(steps));
  }

  return buildCutTable(rows.length, (state, byte) =>
    byte === LINE_FEED
      ? { next: 0, action: CutAction.Mark }
      : rows[state].get(examples[byte])!,
  );
}

/** For each byte, the first character that every atom treats the same way. */
function examplesFor(openings: string[]): string[] {
  const atoms = [...openings.join('').matchAll(ATOM)].map(([, atom]) => atom);
  const tests = [...new Set(atoms)].map(atom => new RegExp(atom));

  const verdicts = Array.from({ length: 256 }, (_, byte) =>
    tests.map(test => test.test(String.fromCharCode(byte))).join(),
  );
  return verdicts.map(own => String.fromCharCode(verdicts.indexOf(own)));
}

function spellOutCounts(pattern: string): string {
  return pattern.replace(ATOM, (whole, atom: string, count = '') =>
    count.startsWith('{') ? atom.repeat(Number(count[1])) : whole,
  );
}

const firstAtoms = new Map<string, ReturnType<typeof splitOffAtom>>();

function splitOffAtom(pattern: string) {
  const [[whole, atom, count]] = pattern.matchAll(ATOM);
  return { test: new RegExp(atom), count, rest: pattern.slice(whole.length) };
}

/** What may be left of a pattern once it has matched one character. */
function after(pattern: string, char: string): string[] {
  const first = firstAtoms.get(pattern) ?? splitOffAtom(pattern);
  const { test, count, rest } = first;
  firstAtoms.set(pattern, first);

  const taken = test.test(char) ? [count === '*' ? pattern : rest] : [];
  return count ? [...taken, ...after(rest, char)] : taken;
}
