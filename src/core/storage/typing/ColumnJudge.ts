import type {
  Column,
  ColumnEvidence,
  DecimalPoint,
} from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import type { CellColumn } from '../Cells';
import type { Expectation } from '../typedRowsSql';
import type { Census } from './census';
import {
  columnTypeOf,
  givenReading,
  needsSpellings,
  sqlTypeOf,
  toColumnReading,
} from './readings';
import { verdictsOn, withCensus, type Verdict } from './verdict';

/** A sheet's columns, and what their cells have shown about their types. */
export class ColumnJudge {
  readonly evidence: ColumnEvidence[];
  private readonly indexByKey: Map<string, number>;

  constructor(
    evidence: readonly ColumnEvidence[] = [],
    private readonly decimalPoint?: DecimalPoint,
  ) {
    this.evidence = [...evidence];
    this.indexByKey = new Map(evidence.map(({ key }, index) => [key, index]));
  }

  /** The column's index, which is new if its key is. */
  admit(column: CellColumn): number {
    const { key, name, text, value, isFileColumn, isUtc } = column;
    const given = value && givenReading(value.sqlType);
    const index = this.indexByKey.get(key) ?? this.evidence.length;
    const known = this.evidence[index] ?? { key, name, isFileColumn, given };

    this.indexByKey.set(key, index);
    this.evidence[index] = {
      ...known,
      given: known.given === given ? given : 'text',
      isUtc: known.isUtc || isUtc,
      hasDecimalPoint: known.hasDecimalPoint || column.hasDecimalPoint,
      ...(value && text && { isSpelled: true }),
    };

    return index;
  }

  /** How many columns there would be with these admitted. */
  countWith(columns: readonly CellColumn[]): number {
    return (
      this.evidence.length +
      columns.filter(({ key }) => !this.indexByKey.has(key)).length
    );
  }

  weigh(census: Census): void {
    this.evidence[census.column] = withCensus(
      this.evidence[census.column],
      census,
    );
  }

  note(column: number, facts: Partial<ColumnEvidence>): void {
    this.evidence[column] = { ...this.evidence[column], ...facts };
  }

  /** Whether there are columns to judge, and no cell of any has been seen. */
  knowsNothing(): boolean {
    const judged = this.evidence.filter(isJudged);
    return judged.length > 0 && judged.every(({ fits }) => !fits);
  }

  /** What a chunk written now is stored by. */
  expectations(): Expectation[] {
    return this.verdicts().map(({ reading }, index) => ({
      reading,
      isSpelled:
        reading !== 'text' &&
        (this.evidence[index].isSpelled ?? needsSpellings(reading)),
      isJudged: isJudged(this.evidence[index]),
    }));
  }

  columns(): Column[] {
    const names = uniqueNames(this.evidence.map(({ name }) => name));

    return this.verdicts().map(({ question, ...verdict }, index) => {
      const { isFileColumn = false, isUtc } = this.evidence[index];
      const reading = question ? 'text' : toColumnReading(verdict.reading);
      const sqlType = sqlTypeOf(reading);
      const type = columnTypeOf(sqlType);
      const isZoned = type === 'date' && (isUtc || reading.endsWith(':zoned'));

      return {
        index,
        name: names[index],
        type,
        sqlType,
        reading,
        isFileColumn,
        ...(isZoned && { isUtc: true }),
        ...(question && { question }),
      };
    });
  }

  private verdicts(): Verdict[] {
    return verdictsOn(this.evidence, this.decimalPoint);
  }
}

function isJudged({ chosen, given }: ColumnEvidence): boolean {
  return !chosen && !given;
}

/** The first holder of a name keeps it, and no made-up name takes a real one. */
function uniqueNames(written: string[]): string[] {
  const names = written.map(name => name.replace(/[\s\0]+/g, ' ').trim());
  const reserved = new Set(names.map(name => name.toLowerCase()));
  const claimed = new Set<string>();
  const copies = new Map<string, number>();

  return names.map((name, index) => {
    if (name && !claimed.has(name.toLowerCase())) {
      claimed.add(name.toLowerCase());
      return name;
    }

    const base = name || t('importing.unnamedColumn', { number: index + 1 });
    let copy = copies.get(base) ?? 1;
    let candidate = base;

    while (reserved.has(candidate.toLowerCase())) {
      candidate = `${base} ${++copy}`;
    }

    copies.set(base, copy);
    reserved.add(candidate.toLowerCase());
    return candidate;
  });
}
