import fc from 'fast-check';
import {
  compareCells,
  compareText,
  NAMES,
  timeText,
  AMOUNT,
  WHEN,
} from '../sheets/reference';

const LABEL_LENGTHS = { none: 19, hour: 13, day: 10, month: 7 };

const sum = numbers => numbers.reduce((a, b) => a + b, 0);

function percentile(numbers, fraction) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const place = (sorted.length - 1) * fraction;
  const [below, above] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];

  return below + (above - below) * (place % 1);
}

export const OF_NUMBERS = {
  sum,
  avg: numbers => sum(numbers) / numbers.length,
  min: numbers => Math.min(...numbers),
  max: numbers => Math.max(...numbers),
  median: numbers => percentile(numbers, 0.5),
  p95: numbers => percentile(numbers, 0.95),
};

const anyValue = fc.oneof(
  fc.record({
    field: fc.constantFrom(...NAMES),
    agg: fc.constantFrom('count', 'distinct'),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      field: fc.constantFrom('amount', 'size'),
      agg: fc.constantFrom(...Object.keys(OF_NUMBERS)),
    }),
  },
);

export const anyLayout = fc
  .record({
    fields: fc.shuffledSubarray(NAMES, { minLength: 4 }),
    rowCount: fc.nat(2),
    colCount: fc.nat(2),
    values: fc.array(anyValue, { maxLength: 3 }),
    dateBucket: fc.constantFrom(...Object.keys(LABEL_LENGTHS)),
  })
  .map(({ fields, rowCount, colCount, ...rest }) => ({
    ...rest,
    rows: fields.slice(0, rowCount),
    cols: fields.slice(2, 2 + colCount),
  }));

function figureOf(rows, value) {
  if (rows.length === 0 || !value) {
    return rows.length || null;
  }

  const filled = rows
    .map(row => row[NAMES.indexOf(value.field)])
    .filter(({ text }) => text !== null);
  if (value.agg === 'count') {
    return filled.length;
  }
  if (value.agg === 'distinct') {
    return new Set(filled.map(cell => cell.value ?? cell.text)).size;
  }

  const numbers = filled.flatMap(cell => cell.value ?? []);
  return numbers.length > 0 ? OF_NUMBERS[value.agg](numbers) : null;
}

/** A cell, with the text that labels its group. */
function keyOf({ text, value }, column, bucket) {
  if (value === null) {
    return { text, value };
  }
  if (column === WHEN) {
    const label =
      timeText(value).slice(0, LABEL_LENGTHS[bucket]) +
      (bucket === 'hour' ? ':00' : '');
    return { text: label, value: label };
  }
  return { text: column === AMOUNT ? value.toFixed(2) : String(value), value };
}

function groupsOf(rows, fields, bucket) {
  const columns = fields.map(field => NAMES.indexOf(field));
  const groups = new Map();

  for (const row of rows) {
    const keys = columns.map(column => keyOf(row[column], column, bucket));
    const labels = keys.map(({ text }) => text);
    const id = JSON.stringify(labels);

    groups.set(id, groups.get(id) ?? { keys, labels, rows: [] });
    groups.get(id).rows.push(row);
  }

  const compareKeys = (a, b) =>
    compareCells(a, b) || compareText(a.text ?? '', b.text ?? '');
  return [...groups.values()].sort((a, b) =>
    a.keys.reduce((order, key, at) => order || compareKeys(key, b.keys[at]), 0),
  );
}

/** For each row of the pivot: its labels, and each figure with the rows behind it. */
export function referencePivot(rows, layout, maxColumnGroups) {
  const { dateBucket } = layout;
  const values = layout.values.length > 0 ? layout.values : [null];

  const across =
    layout.cols.length > 0 ? groupsOf(rows, layout.cols, dateBucket) : [];
  const spare = [...across]
    .sort((a, b) => b.rows.length - a.rows.length)
    .slice(maxColumnGroups);
  const columns = [
    ...across.filter(group => !spare.includes(group)).map(group => group.rows),
    ...(spare.length > 0 ? [spare.flatMap(group => group.rows)] : []),
    rows,
  ].map(members => new Set(members));

  const total = {
    labels: layout.rows.map((_, at) => (at === 0 ? 'Total' : null)),
    rows,
  };
  const down =
    layout.rows.length > 0
      ? [...groupsOf(rows, layout.rows, dateBucket), total]
      : [{ labels: ['All rows'], rows }];

  return (rows.length > 0 ? down : []).map(group => ({
    labels: group.labels,
    cells: columns.flatMap(members => {
      const behind = group.rows.filter(row => members.has(row));
      return values.map(value => ({ behind, figure: figureOf(behind, value) }));
    }),
  }));
}
