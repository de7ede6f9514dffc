import type { Captures, PatternDefinition } from './definitions/LogDefinition';
import { stampPattern, STAMPS } from './definitions/stamps';

interface Compiled {
  /** With plain groups, since neither engine lets groups share a name. */
  source: string;
  /** Each group's name, in order. */
  names: string[];
  regex: RegExp;
}

const GROUP_NAME = /\(\?<(\w+)>/g;

const compiled = new Map<string, Compiled>();

export function compile({ pattern }: PatternDefinition): Compiled {
  let known = compiled.get(pattern);

  if (!known) {
    const source = pattern.replace(GROUP_NAME, '(');
    const names = [...pattern.matchAll(GROUP_NAME)].map(([, name]) => name);

    known = { source, names, regex: new RegExp(`^${source}`) };
    compiled.set(pattern, known);
  }
  return known;
}

/** Null when the line does not fit the format. */
export function capture(
  definition: PatternDefinition,
  line: string,
): Captures | null {
  const { regex, names } = compile(definition);
  const match = regex.exec(line);
  if (!match) {
    return null;
  }

  const texts = [...match.slice(1), line.slice(match[0].length)];
  const captures: Captures = {};

  [...names, definition.rest].forEach((name, at) => {
    if (texts[at]) {
      captures[name] = (captures[name] ?? '') + texts[at];
    }
  });
  return captures;
}

/** An entry opens with one pattern from each of these lists. None has groups. */
export function openingParts(leads: string[]): [string[], string[]] {
  return [
    leads.map(lead => lead.replace(GROUP_NAME, '').replaceAll(')', '')),
    STAMPS.map(stamp => stampPattern(stamp)),
  ];
}

export function openingPattern(leads: string[]): string {
  return openingParts(leads)
    .map(choices => `(?:${choices.join('|')})`)
    .join('');
}
