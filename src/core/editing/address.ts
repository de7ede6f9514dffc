import { fromCol, toCol } from '@borgar/fx';
import { t } from '../../i18n';
import { UserError } from '../common/errors';

/** A source row and a column index, from 0. Past the data lie the margins. */
export interface CellAddress {
  row: number;
  col: number;
}

export function columnLetter(index: number): string {
  return toCol(index);
}

/** Reads `B2`. Row 1 is the first row of data, as the grid numbers it. */
export function parseAddress(text: string): CellAddress {
  const match = /^([A-Z]{1,3})([1-9]\d{0,9})$/i.exec(text);
  if (!match) {
    throw new UserError(t('editing.badAddress', { text }));
  }

  return { row: Number(match[2]) - 1, col: fromCol(match[1]) };
}

export function formatAddress({ row, col }: CellAddress): string {
  return `${columnLetter(col)}${row + 1}`;
}
