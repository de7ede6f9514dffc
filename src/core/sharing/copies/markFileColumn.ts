import type { SharingDeps } from '../SharingDeps';

/** Parquet cannot carry `isFileColumn`, on which a sheet's log tools depend. */
export async function markFileColumn(
  { library, ports }: SharingDeps,
  sheetId: string,
  columnIndex: number,
): Promise<void> {
  const markColumns = <T>(columns: T[]) =>
    columns.map((column, index) =>
      index === columnIndex ? { ...column, isFileColumn: true } : column,
    );

  // Retyping a column rebuilds the sheet's columns from those of its recipe.
  const [recipe] = await ports.store.list('importRecipes', { sheetId });
  const record = { ...recipe, columns: markColumns(recipe.columns) };

  await library.updateSheet(
    sheetId,
    ({ columns, dataRevision }) => ({
      columns: markColumns(columns),
      dataRevision: dataRevision + 1,
    }),
    [{ put: 'importRecipes', record }],
  );
}
