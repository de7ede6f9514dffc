import { sum } from 'd3-array';
import type { Calculation } from '../Calculation';
import { fail, Failure } from '../faults';
import { numberConstant, requireNoError, type Operand } from '../Operand';
import { NUMBER } from '../sql/coercions';
import { double, type Check } from '../sql/Value';
import { count } from './aggregates';
import {
  checked,
  type FunctionDefinition,
  type FunctionTable,
  type Outcome,
} from './define';
import { itemsOf, reduce, reduceEachRow, takeNumbers, UNBOUND } from './reduce';

/** Which of `size` numbers is meant, from 1 for the smallest. May fall between two. */
type Rank = (size: string) => string;

/** The engine's own quantiles hold every value in memory. A sort can spill. */
async function atRank(
  calculation: Calculation,
  args: Operand[],
  rankAmong: Rank,
): Promise<Operand> {
  if (args.some(arg => arg.perRow)) {
    return reduceEachRow(
      calculation,
      args,
      takeNumbers,
      (list, format, { bind }) => {
        const sorted = bind(`list_sort(${list}, 'ASC', 'NULLS LAST')`);
        const size = bind(`list_count(${list})`);
        const nth = (rank: string) => `${sorted}[${rank}::BIGINT]`;

        return { ...interpolated(bind(rankAmong(size)), size, nth), format };
      },
    );
  }

  const size = String(await countNumbers(calculation, args));
  const { sql, format } = itemsOf(args, takeNumbers);
  const rank = `(${rankAmong(size)})`;
  const nth = (wanted: string) => `min(item) FILTER (nth = ${wanted})::DOUBLE`;

  return calculation.total(
    checked({ ...interpolated(rank, size, nth), format }, [], UNBOUND),
    `SELECT * FROM (
      SELECT item, row_number() OVER () AS nth
      FROM (SELECT item FROM (${sql}) WHERE item IS NOT NULL ORDER BY item))
      WHERE nth BETWEEN floor(${rank}) AND ceil(${rank})`,
  );
}

function interpolated(
  rank: string,
  size: string,
  nth: (rank: string) => string,
): Outcome {
  const [below, above] = [`floor(${rank})`, `ceil(${rank})`].map(nth);

  return {
    number: `${below} + (${rank} - floor(${rank})) * (${above} - ${below})`,
    checks: [[`${rank} NOT BETWEEN 1 AND ${size}`, 'noSuchRank']],
  };
}

/** Ends the call at the first error among them. */
async function countNumbers(calculation: Calculation, args: Operand[]) {
  const { known } = await reduce(calculation, args, takeNumbers, count);

  if (known?.kind === 'error') {
    throw new Failure(known);
  }
  return known?.kind === 'number' ? known.value : 0;
}

/** Writes a table of each distinct `item`, its `frequency` and its `first_index`. */
function writeFrequencies(calculation: Calculation, args: Operand[]) {
  return calculation.writeGroups({
    input: `SELECT item, place FROM (${itemsOf(args, takeNumbers).sql}) WHERE item IS NOT NULL`,
    rowCount: sum(args, ({ height, width }) => height * width),
    keys: ['item'],
    aggregates: ['count(*) AS frequency', 'min(place) AS first_index'],
  });
}

function percentile(fraction: number): Rank {
  if (fraction < 0 || fraction > 1) {
    fail('outOfDomain');
  }
  return size => `1 + (${size} - 1) * ${double(fraction)}`;
}

const ranking = (
  name: string,
  rankFor: (option: number) => Rank,
): FunctionDefinition => ({
  signature: `numbers, ${name}`,
  call: async ([numbers, option], calculation) =>
    atRank(
      calculation,
      [numbers],
      rankFor(await calculation.option<number>(option, NUMBER, 0)),
    ),
});

export const RANKED: FunctionTable = {
  MEDIAN: {
    signature: 'numbers, …',
    call: (args, calculation) => atRank(calculation, args, percentile(0.5)),
  },

  SMALL: ranking('k', k => () => double(Math.floor(k))),
  LARGE: ranking('k', k => size => `${size} + 1 - ${double(Math.ceil(k))}`),
  'PERCENTILE.INC': ranking('fraction', percentile),
  'QUARTILE.INC': ranking('quarter', quarter =>
    percentile(Math.floor(quarter) / 4),
  ),

  'MODE.SNGL': {
    signature: 'numbers, …',
    readsOrder: true,
    async call(args, calculation) {
      await countNumbers(calculation, args);

      const frequencies = await writeFrequencies(calculation, args);
      const [commonest] = await calculation.rows<[number]>(
        `SELECT item FROM ${frequencies} WHERE frequency > 1
         ORDER BY frequency DESC, first_index LIMIT 1`,
      );
      return commonest ? numberConstant(commonest[0]) : fail('noRepeat');
    },
  },

  'RANK.EQ': {
    signature: 'number, numbers, [ascending]',
    async call([number, numbers, order], calculation) {
      requireNoError(numbers);

      const isAscending = await calculation.option(order, NUMBER, 0);
      const frequencies = await writeFrequencies(calculation, [numbers]);
      const ranks = await calculation.table(
        `SELECT item::DOUBLE AS key, (1 - frequency + sum(frequency)
           OVER (ORDER BY item ${isAscending ? 'ASC' : 'DESC'}))::DOUBLE AS rank
         FROM ${frequencies}`,
      );

      return calculation.map([number], ([value], scope) => {
        const { sql, error } = NUMBER(value, scope);
        const rank = scope.join(
          'LEFT',
          ranks,
          alias => `${alias}.key = ${sql}`,
        )('rank');
        const missing: Check = [`${rank} IS NULL`, 'noMatch'];

        return checked({ number: rank, checks: [missing] }, [error], scope);
      });
    },
  },
};
