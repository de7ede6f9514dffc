import { RESERVED_WORDS } from '../../core/ask/scope/identifiers';
import { CodeBlock } from '../CodeBlock';
import { Stack } from '../Stack';
import { Text, type Ink } from '../Text';

const TOKEN = /(--.*|'[^']*'|"[^"]*"|\w+|\n *)/;
const MAX_INDENT = 12;

interface Line {
  indent: string;
  tokens: string[];
}

/** A line that wraps keeps its indent, so the query's shape shows on a phone. */
export function SqlBlock({ sql }: { sql: string }) {
  return (
    <CodeBlock code={sql}>
      {linesOf(sql).map(({ indent, tokens }, at) => (
        <Stack key={at} row>
          {!!indent && <Text variant="mono">{indent}</Text>}
          <Stack grow>
            <Text selectable variant="mono">
              {tokens.map(coloured)}
            </Text>
          </Stack>
        </Stack>
      ))}
    </CodeBlock>
  );
}

/** A line break inside quotes belongs to its token, and starts no line. */
function linesOf(sql: string): Line[] {
  const lines: Line[] = [{ indent: '', tokens: [] }];

  for (const token of sql.split(TOKEN)) {
    if (token.startsWith('\n')) {
      const indent = '\u00a0'.repeat(Math.min(token.length - 1, MAX_INDENT));
      lines.push({ indent, tokens: [] });
    } else {
      lines[lines.length - 1].tokens.push(token);
    }
  }

  return lines;
}

function coloured(token: string, at: number, tokens: string[]) {
  const ink = inkOf(token, tokens[at + 1]);

  return ink ? (
    <Text key={at} variant="mono" tone={ink}>
      {token}
    </Text>
  ) : (
    token
  );
}

function inkOf(token: string, next = ''): Ink | undefined {
  if (token.startsWith('--')) {
    return 'secondary';
  }
  if (/^['\d]/.test(token)) {
    return 'success';
  }
  if (RESERVED_WORDS.has(token.toLowerCase())) {
    return 'primary';
  }
  return /^\w/.test(token) && next.startsWith('(') ? 'violet' : undefined;
}
