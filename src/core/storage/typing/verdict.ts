import type {
  ColumnEvidence,
  ColumnQuestion,
  DecimalPoint,
  Notation,
  NotationFit,
  Reading,
} from '../../../ports/records/sheet';
import { sqlText } from '../../engine/sql';
import type { Census } from './census';
import { isYearLast, partsOf, readingFor } from './readings';

/**
 * A column takes the first of these that reads all of its cells. Notations are
 * only ever ruled out, so the order in which cells are met does not matter.
 */
const NOTATIONS: readonly Notation[] = [
  'bool',
  'plain',
  'point',
  'commaPlain',
  'comma',
  'iso',
  'dmy',
  'mdy',
  'ymd',
];

const RIVALS: Partial<Record<Notation, Notation>> = {
  plain: 'comma',
  point: 'comma',
  dmy: 'mdy',
};

export interface Verdict {
  /** What chunks are stored by, even while a question is open. */
  reading: Reading;
  question?: ColumnQuestion;
}

type DecimalMark = 'point' | 'comma';

export function withCensus(
  evidence: ColumnEvidence,
  census: Census,
): ColumnEvidence {
  const fits: ColumnEvidence['fits'] = {};

  for (const notation of remainingNotations(evidence)) {
    const fit = census.fits[notation];
    if (fit?.texts === census.texts) {
      fits[notation] = widerFit(fit, evidence.fits?.[notation]);
    }
  }

  return {
    ...evidence,
    fits,
    doubt: evidence.doubt ?? census.doubt ?? undefined,
  };
}

export function widerFit(a: NotationFit, b: NotationFit = a): NotationFit {
  return {
    precision: Math.max(a.precision, b.precision),
    digits: Math.max(a.digits, b.digits),
  };
}

export function remainingNotations({
  fits,
  hasDecimalPoint,
}: ColumnEvidence): Notation[] {
  return NOTATIONS.filter(
    notation =>
      (!fits || fits[notation]) &&
      !(hasDecimalPoint && notation.startsWith('comma')),
  );
}

/** While two notations are in the running: a test for cells that may tell more. */
export function tellingSql(
  evidence: ColumnEvidence,
  text: string,
): string | null {
  const [first, rival] = candidates(evidence);
  if (!rival || first === 'plain:0' || evidence.chosen) {
    return null;
  }

  const isDoubted = evidence.doubt !== undefined;
  const [relevant, stale] = rival.startsWith('mdy')
    ? [
        /^\D*\d\d?[-/.] ?\d/,
        isDoubted ? /^\D*(0?\d|1[012])\D/ : /^\D*(0?\d|1[012])\./,
      ]
    : [/[.,]/, isDoubted ? /^\D*[1-9]\d?\d?[.,]\d{3}\D*$/ : /^$/];
  const has = ({ source }: RegExp) =>
    `regexp_matches(${text}, ${sqlText(source)})`;

  return `${has(relevant)} AND NOT ${has(stale)}`;
}

export function verdictsOn(
  columns: readonly ColumnEvidence[],
  decimalPoint?: DecimalPoint,
): Verdict[] {
  const marks = new Set(columns.flatMap(provenMark));
  const usualMark =
    decimalPoint === 'unknown' || marks.has('comma') ? null : 'point';
  const mark = marks.size === 1 ? [...marks][0] : usualMark;

  // Decimal commas in JSON's strings say nothing sure about its numbers.
  const bareMark = !decimalPoint && mark === 'comma' ? null : mark;

  return columns.map(evidence =>
    verdictOn(evidence, evidence.fits?.plain ? bareMark : mark),
  );
}

function verdictOn(
  evidence: ColumnEvidence,
  fileMark: DecimalMark | null,
): Verdict {
  const { chosen, given, fits, mixedUnits, ambiguousYearDate } = evidence;
  const fixed = chosen ?? given;
  if (fixed) {
    return { reading: fixed };
  }

  const verdict = resolveRivals(evidence, fileMark);
  const { reading, question } = verdict;

  if (mixedUnits && partsOf(reading).kind === 'number') {
    // Offering `reading` would also settle an ambiguous decimal mark, unasked.
    const readings: Reading[] = question ? ['text'] : ['text', reading];
    return { reading, question: { example: mixedUnits.join(', '), readings } };
  }
  if (ambiguousYearDate && fits?.ymd && isYearLast(reading)) {
    const readings = [
      ...(question?.readings ?? [reading]),
      readingFor('ymd', fits.ymd),
    ];
    return { reading, question: { example: ambiguousYearDate, readings } };
  }
  return verdict;
}

function resolveRivals(
  evidence: ColumnEvidence,
  fileMark: DecimalMark | null,
): Verdict {
  const { doubt } = evidence;
  const [reading, rival] = candidates(evidence);

  if (!rival || doubt === undefined) {
    return { reading };
  }
  if (fileMark && rival.startsWith('comma')) {
    return { reading: fileMark === 'comma' ? rival : reading };
  }

  return { reading, question: { example: doubt, readings: [reading, rival] } };
}

function candidates(evidence: ColumnEvidence): [Reading, Reading?] {
  const { fits } = evidence;
  if (!fits) {
    return ['blank'];
  }

  const remaining = remainingNotations(evidence);
  const readingIn = (notation?: Notation) => {
    const fit = notation && remaining.includes(notation) && fits[notation];
    return fit ? readingFor(notation, fit) : undefined;
  };

  const [first] = remaining;
  return [readingIn(first) ?? 'text', readingIn(RIVALS[first])];
}

function provenMark(evidence: ColumnEvidence): DecimalMark[] {
  const remaining = remainingNotations(evidence);
  const marks = (['point', 'comma'] as const).filter(mark =>
    remaining.includes(mark),
  );

  return marks.length === 1 ? marks : [];
}
