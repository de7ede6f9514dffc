/**
 * Lower case as the engine's `lower` makes it: letter by letter, so the result
 * is as long as the text. JavaScript differs from it on just these two letters.
 */
export function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').replaceAll('Σ', 'σ').toLowerCase();
}
