import { sum } from 'd3-array';
import type { Notation, NotationFit, Reading } from '../../ports/records/sheet';
import { t } from '../../i18n';
import { UserError } from '../common/errors';
import type { Database } from '../engine/Database';
import type { StoredSheet } from '../storage/ChunkIndex';
import { textOf } from '../storage/rowColumns';
import { storedRowsSql } from '../storage/storedRowsSql';
import { takeCensus } from '../storage/typing/census';
import { partsOf, readingFor } from '../storage/typing/readings';
import { widerFit } from '../storage/typing/verdict';

/** The types that a user can give a column. */
export const TYPE_CHOICES = [
  'text',
  'point',
  'comma',
  'dmy',
  'mdy',
  'ymd',
  'bool',
] as const;

export type TypeChoice = (typeof TYPE_CHOICES)[number];

export function choiceOf(reading: Reading): TypeChoice {
  const parts = partsOf(reading);

  switch (parts.kind) {
    case 'number':
      return parts.notation === 'comma' ? 'comma' : 'point';
    case 'date':
      return parts.notation === 'iso' ? 'dmy' : parts.notation;
    default:
      return parts.kind === 'bool' ? 'bool' : 'text';
  }
}

/** The reading of the chosen type that makes sense of the most cells. */
export async function chooseReading(
  stored: StoredSheet,
  column: number,
  choice: TypeChoice,
  { database, signal }: { database: Database; signal: AbortSignal },
): Promise<Reading> {
  if (choice === 'text') {
    return choice;
  }

  const notations: Notation[] =
    choice === 'point' ? ['plain', 'point', 'padded'] : [choice];
  const censuses = await Promise.all(
    stored.chunks.map(chunk => {
      const from = `(${storedRowsSql({ ...stored, chunks: [chunk] }, { columns: [column] })})`;
      return takeCensus(
        database,
        { from, texts: [[column, textOf(column)]], notations },
        { lane: 'chunk', signal },
      );
    }),
  );

  const [best] = notations
    .map(notation => {
      const fits = censuses
        .flat()
        .flatMap(census => census.fits[notation] ?? []);
      return {
        notation,
        fits,
        texts: sum(fits, fit => fit.texts),
      };
    })
    .sort((a, b) => b.texts - a.texts);

  if (best.texts === 0) {
    throw new UserError(
      t('importing.noCellFits', { name: stored.sheet.columns[column].name }),
    );
  }
  return readingFor(
    best.notation,
    best.fits.reduce<NotationFit>(widerFit, best.fits[0]),
  );
}
