import type { Sheet } from '../../ports/records/sheet';
import { TABLE_KEYS, type Change } from '../../ports/SheetStore';
import { newId } from '../common/ids';

export type NewSheet = Pick<
  Sheet,
  'name' | 'folderId' | 'sourceType' | 'sourceUri' | 'byteSize'
> &
  Partial<Sheet>;

export function sheetRecord(fields: NewSheet, createdAt: string): Sheet {
  return {
    id: newId(),
    rowCount: 0,
    flaggedCount: 0,
    columns: [],
    status: 'importing',
    errorMessage: null,
    edited: false,
    createdAt,
    dataRevision: 0,
    editRevision: 0,
    ...fields,
  };
}

/** Removes a sheet and every record that it owns. */
export function removalsOf(sheetId: string): Change[] {
  const owned = Object.entries(TABLE_KEYS)
    .filter(([, keys]) => keys[0] === 'sheetId')
    .map(([table]) => ({ remove: table, where: { sheetId } }) as Change);

  return [...owned, { remove: 'sheets', where: { id: sheetId } }];
}

export function byAge(
  a: { createdAt: string },
  b: { createdAt: string },
): number {
  return Date.parse(a.createdAt) - Date.parse(b.createdAt);
}
