// Small models give every digit and most marks a token of their own, and spell
// out unusual words and other scripts in several.
const ASCII_TOKEN = /[A-Za-z][a-z]{0,2}| {2,}|[!-~\n\t]/g;
const OTHER_CHARACTER = /[^ -~\n\t]/g;
const TOKENS_PER_OTHER = 2;

/** A cautious estimate, since the runners do not share a tokenizer. */
export function estimateTokens(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return count(ASCII_TOKEN) + count(OTHER_CHARACTER) * TOKENS_PER_OTHER;
}
