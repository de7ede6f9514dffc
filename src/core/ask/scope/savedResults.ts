import type { Sheet } from '../../../ports/records/sheet';

/** A saved answer or pivot, which has no source but the sheets it was made from. */
export function isSavedResult({ sourceUri }: Sheet): boolean {
  return sourceUri === '';
}

/**
 * The sheets that a question reads unless the user says otherwise. A saved
 * result repeats rows of its neighbours, and would show an answer to the model.
 */
export function readByDefault(sheets: Sheet[]): Sheet[] {
  const originals = sheets.filter(sheet => !isSavedResult(sheet));
  return originals.length > 0 ? originals : sheets;
}
