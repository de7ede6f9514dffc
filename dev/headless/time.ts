import { parseArgs } from 'node:util';
import { UserError } from '../../src/core/common/errors';
import type { Services } from '../../src/core/services';
import { sourceAt } from './importPath';
import { peakMB } from './measure';
import type { Steps } from './timing/steps';
import { timeSteps } from './timing/timeSteps';

const TEXT = { type: 'string' } as const;

export async function timeCommand(services: Services, args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      sort: TEXT,
      values: TEXT,
      filter: TEXT,
      search: TEXT,
      pivot: TEXT,
    },
  });

  const steps: Steps = {
    ...values,
    filter:
      values.filter === undefined ? undefined : parseFilter(values.filter),
    pivot: values.pivot === undefined ? undefined : parsePivot(values.pivot),
    export: true,
  };

  const { file } = await sourceAt(positionals[0] ?? '.');
  if (!file || positionals.length > 1) {
    throw new UserError('Give one file to time.');
  }

  const { ms, ...results } = await timeSteps(services, file, steps);
  const rounded = Object.entries(ms).map(([step, time]) => [
    step,
    Number(time.toFixed(1)),
  ]);

  return { ms: Object.fromEntries(rounded), peakMB: peakMB(), ...results };
}

function parseFilter(option: string): Steps['filter'] {
  const [column, ...value] = option.split('=');
  if (value.length === 0) {
    throw new UserError('Write the filter as COL=VALUE.');
  }
  return { column, value: value.join('=') };
}

function parsePivot(option: string): Steps['pivot'] {
  const names = option.split(',');
  if (names.length !== 3) {
    throw new UserError('Write the pivot as ROW,COL,VALUE.');
  }

  const [row, column, value] = names;
  return { row, column, value };
}
