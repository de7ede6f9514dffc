export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Column names that say nothing without their sheet's name. */
export const GENERIC_NAMES = wordSet(`
  id key code no num number uuid name title label description type index`);

// Every ASCII character but letters and digits, so that other scripts are kept.
const SEPARATORS = /[^a-z0-9\u0080-\uffff]+/;

/** `PULocationID` gives `pu`, `location`, `id`. */
export function wordsOf(name: string): string[] {
  return name
    .replace(/([a-z0-9])([A-Z])/g, '$1 $2')
    .replace(/([A-Z])([A-Z][a-z]{2})/g, '$1 $2')
    .replace(/([A-Za-z])(\d)/g, '$1 $2')
    .toLowerCase()
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Good enough for matching names, since both sides pass through it. */
export function singular(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/(ss|x|ch|sh)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

export function plural(words: string): string {
  return /[a-rt-z]$/i.test(words)
    ? `${words.replace(/([^aeiou])y$/, '$1ie').replace(/(x|ch|sh)$/, '$1e')}s`
    : words;
}

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function stemsOf(name: string): string[] {
  return wordsOf(name).map(singular);
}
