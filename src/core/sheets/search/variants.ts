import { foldCase } from './foldCase';

const TAIL = '%[89ab][0-9a-f]';

/** One character: percent-encoded as UTF-8, or as itself. */
const CHARACTER = new RegExp(
  `%[0-7][0-9a-f]|%[cd][0-9a-f]${TAIL}|%e[0-9a-f](?:${TAIL}){2}|%f[0-4](?:${TAIL}){3}|[^]`,
  'giu',
);

/** Reads the same in JavaScript and in the engine. */
export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Decodes the parts of a term that are percent-encoded. */
export function decodeTerm(term: string): string {
  return term.replace(CHARACTER, decode);
}

/** Matches lower-case text in which any of the term's characters are encoded. */
export function variantPattern(term: string): string {
  return term.replace(CHARACTER, typed => {
    const forms = new Set(formsOf(typed).map(foldCase));
    return `(?:${[...forms].map(escapePattern).join('|')})`;
  });
}

/** The encoded forms come first, so that all of `%25` is highlighted for `%`. */
function formsOf(typed: string): string[] {
  const character = decode(typed);
  const cases = [character, foldCase(character), character.toUpperCase()];
  const sameLetters = cases.filter(
    form => foldCase(form) === foldCase(character),
  );

  const isSpace = character === ' ' || typed === '+';
  return [
    ...sameLetters.map(encode),
    ...(isSpace ? ['%20', '+', ' '] : []),
    character,
  ];
}

function decode(typed: string): string {
  try {
    return decodeURIComponent(typed);
  } catch {
    return typed;
  }
}

function encode(character: string): string {
  const bytes = [...new TextEncoder().encode(character)];
  return bytes.map(byte => `%${byte.toString(16).padStart(2, '0')}`).join('');
}
