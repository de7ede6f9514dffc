import { sqlText } from '../../engine/sql';

/**
 * Lower case as the engine's `lower` makes it: letter by letter, so the result
 * is as long as the text. JavaScript differs from it on just these two letters.
 */
export function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').replaceAll('Σ', 'σ').toLowerCase();
}

/** Whether a text holds a term, in any letter case. */
export function containsSql(text: string, term: string): string {
  const isDigitsAndSigns = /^[ -@]*$/.test(term);
  const searched = isDigitsAndSigns ? text : `lower(${text})`;

  return `contains(${searched}, ${sqlText(foldCase(term))})`;
}
