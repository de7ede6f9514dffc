/** How deeply the arrays and objects of one record may nest. */
export const MAX_NESTING = 64;

export const JSON_ALPHABET = '{}[]",\\ \t\r\n';

export type Quoting = 'bare' | 'string' | 'escape';

export function quotingAfter(quoting: Quoting, char: string): Quoting {
  if (quoting === 'escape') {
    return 'string';
  }
  if (char === '"') {
    return quoting === 'bare' ? 'string' : 'bare';
  }
  return quoting === 'string' && char === '\\' ? 'escape' : quoting;
}

/** What a character outside strings adds to the depth. */
export function depthChange(char: string): number {
  return Number('{['.includes(char)) - Number('}]'.includes(char));
}

export function isSpace(char: string): boolean {
  return ' \t\r\n'.includes(char);
}
