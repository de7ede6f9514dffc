import { RESERVED_WORDS } from '../../core/ask/scope/identifiers';
import { CodeBlock } from '../CodeBlock';
import { Text, type Ink } from '../Text';

const TOKEN = /(--.*|'[^']*'|"[^"]*"|\w+)/;

export function SqlBlock({ sql }: { sql: string }) {
  const tokens = sql.split(TOKEN);

  return (
    <CodeBlock code={sql}>
      {tokens.map((token, at) => {
        const ink = inkOf(token, tokens[at + 1]);

        return ink ? (
          <Text key={at} variant="mono" tone={ink}>
            {token}
          </Text>
        ) : (
          token
        );
      })}
    </CodeBlock>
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
