import type {
  Column,
  ColumnEvidence,
  Reading,
} from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import type { CellColumn } from '../Cells';
import type { Census } from './census';
import { columnTypeOf, givenReading, sqlTypeOf } from './readings';
import { verdictsOn, withCensus, type Verdict } from './verdict';

/** A sheet's columns, and what their cells have shown about their types. */
export class ColumnJudge {
  readonly evidence: ColumnEvidence[];
  private readonly indexByKey: Map<string, number>;

  constructor(
    evidence: readonly ColumnEvidence[] = [],
    private readonly mayUseDecimalComma = false,
  ) {
    this.evidence = [...evidence];
    this.indexByKey = new Map(evidence.map(({ key }, index) => [key, index]));
  }

  /** The column's index, which is new if its key is. */
  admit({ key, name, value, isFileColumn, isUtc }: CellColumn): number {
    const given = value && givenReading(value.sqlType);
    const index = this.indexByKey.get(key) ?? this.evidence.length;
    const known = this.evidence[index] ?? { key, name, isFileColumn, given };

    this.indexByKey.set(key, index);
    this.evidence[index] = {
      ...known,
      given: known.given === given ? given : 'text',
      isUtc: known.isUtc || isUtc,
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

  /** Overrules the cells, or with nothing lets them decide again. */
  choose(column: number, chosen: Reading | undefined): void {
    this.evidence[column] = { ...this.evidence[column], chosen };
  }

  /** What a chunk written now is stored by. */
  readings(): Reading[] {
    return this.verdicts().map(({ reading }) => reading);
  }

  columns(): Column[] {
    const names = uniqueNames(this.evidence.map(({ name }) => name));

    return this.verdicts().map(({ reading, question }, index) => {
      const { isFileColumn = false, isUtc } = this.evidence[index];
      const column = columnReadAs(index, question ? 'text' : reading);
      const isZoned =
        column.type === 'date' && (isUtc || reading.endsWith(':zoned'));

      return {
        ...column,
        name: names[index],
        isFileColumn,
        ...(isZoned && { isUtc: true }),
        ...(question && { question }),
      };
    });
  }

  private verdicts(): Verdict[] {
    return verdictsOn(this.evidence, this.mayUseDecimalComma);
  }
}

/** A nameless column: enough to read stored rows by. */
export function columnReadAs(index: number, reading: Reading): Column {
  const sqlType = sqlTypeOf(reading);
  const type = columnTypeOf(sqlType);

  return { index, name: '', type, sqlType, reading, isFileColumn: false };
}

/** The first holder of a name keeps it, and no made-up name takes a real one. */
function uniqueNames(written: string[]): string[] {
  const names = written.map(name => name.replace(/[\s\0]+/g, ' ').trim());
  const reserved = new Set(names.map(name => name.toLowerCase()));
  const uses = new Map<string, number>();

  return names.map((name, index) => {
    const base = name || t('importing.unnamedColumn', { number: index + 1 });
    let copy = uses.get(base.toLowerCase()) ?? 0;
    let candidate;

    do {
      copy++;
      candidate = copy === 1 ? base : `${base} ${copy}`;
    } while (candidate !== name && reserved.has(candidate.toLowerCase()));

    uses.set(base.toLowerCase(), copy);
    reserved.add(candidate.toLowerCase());
    return candidate;
  });
}
