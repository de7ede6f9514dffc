import type { Sheet } from '../../../ports/records/sheet';
import type { Change, SheetStore } from '../../../ports/SheetStore';

/**
 * What a sheet that is read again keeps. Pivots know columns by name and drop
 * the missing ones, while a view knows them only by place.
 */
export async function carriedOver(
  from: Sheet,
  to: Sheet,
  store: SheetStore,
): Promise<Change[]> {
  const where = { sheetId: from.id };
  const hasSameColumns = from.columns.every(
    ({ index, name, type }) =>
      to.columns[index]?.name === name && to.columns[index].type === type,
  );

  const pivots = await store.list('pivotSpecs', where);
  const views = hasSameColumns ? await store.list('savedViews', where) : [];

  return [
    ...pivots.map((pivot): Change => ({
      put: 'pivotSpecs',
      record: { ...pivot, sheetId: to.id },
    })),
    ...views.map((view): Change => ({
      put: 'savedViews',
      record: { ...view, sheetId: to.id },
    })),
  ];
}
