import type { PatternDefinition, Shortcut } from './LogDefinition';
import { stampPattern } from './stamps';

const { raw } = String;

const STAMP = '%d/%b/%Y:%H:%M:%S';
const QUOTED = raw`(?:[^"\\]|\\.)`;

const CLIENT = raw`(?:(?<host>[^\s,"]+) )??"?(?<ip>[^\s,"]+)"?(?:, (?<proxies>[^\[]*?))?`;
const USER = raw`(?:- (?:-|(?<user>[^\[]+?))|(?<ident>\w+) (?:-|(?<user>\S+)))`;
const TIME = raw`\[(?<time>${stampPattern(STAMP)})(?:\.(?<fraction>\d+))? (?<zone>[-+]\d{4})\]`;
const REQUEST = raw`"(?:-|(?<method>[A-Za-z][^\s"\\]*) (?<url>${QUOTED}*?)(?: (?<protocol>HTTP/[^\s"\\]*))?|(?<url>${QUOTED}*))"`;
const REPLY = raw`(?:-|(?<status>\d{3})) (?:-|(?<bytes>\d{1,18})\b)`;
const HEADERS = raw`(?: "(?:-|(?<referrer>${QUOTED}*))"(?: "(?:-|(?<agent>${QUOTED}*))(?:"|$))?)? *`;

/** The five parts, their six quotes and the space before the agent. */
const UP_TO_EXTRA =
  'length(head) + length(request) + length(reply) + length(origin) + length(browser) + 7';

/**
 * Splitting on quotes and counting from the ends takes a third of the pattern's
 * time. A head ends in the 30 characters of ` [14/Mar/2025:09:26:53 +0100] `,
 * and a request in the 9 of ` HTTP/1.1`.
 */
const shortcut: Shortcut = {
  steps: [
    `string_split(entry, '"') AS parts`,
    `parts[1] AS head, parts[2] AS request, parts[3] AS reply,
      parts[4] AS origin, parts[6] AS browser`,
    `strpos(head, ' - ') AS dash, strpos(request, ' ') AS gap`,
    `substr(head, 1, dash - 1) AS client, length(head) - 30 - (dash + 2) AS login_length,
      length(request) - 9 - gap AS url_length`,
  ],
  applies: raw`NOT contains(entry, '\"')
    AND (len(parts) = 3 OR len(parts) >= 7 AND parts[5] = ' ')
    AND dash > 1 AND login_length > 0 AND substr(head, -30, 2) = ' ['
    AND NOT contains(client, ',') AND client NOT LIKE '% % %'
    AND request BETWEEN 'A' AND 'Z' AND url_length > 0 AND substr(request, -9, 6) = ' HTTP/'
    AND regexp_full_match(reply, ' \d{3} (?:-|\d{1,18}) ?')`,
  captures: {
    host: `if(contains(client, ' '), split_part(client, ' ', 1), NULL)`,
    ip: `if(contains(client, ' '), split_part(client, ' ', 2), client)`,
    user: `if(contains(head, ' - - ['), NULL, substr(head, dash + 3, login_length))`,
    time: 'substr(head, -28, 20)',
    zone: 'substr(head, -7, 5)',
    method: 'substr(request, 1, gap - 1)',
    url: 'substr(request, gap + 1, url_length)',
    protocol: 'substr(request, -8, 8)',
    status: 'substr(reply, 2, 3)',
    bytes: `if(contains(reply, '-'), NULL, substr(reply, 6))`,
    referrer: `if(origin IN ('', '-'), NULL, origin)`,
    agent: `if(browser IN ('', '-'), NULL, browser)`,
    extra: `CASE WHEN len(parts) > 7 OR len(parts) = 7 AND NOT ends_with(entry, '"')
      THEN nullif(ltrim(substr(entry, ${UP_TO_EXTRA} + 1), ' '), '') END`,
  },
};

/** The combined and common formats of nginx and Apache. */
export const access: PatternDefinition = {
  name: 'access',
  pattern: `${CLIENT} ${USER} ${TIME} ${REQUEST} ${REPLY}${HEADERS}`,
  stamps: [STAMP],
  rest: 'extra',
  shortcut,
  columns: [
    ...['ip', 'time', 'method', 'url', 'status', 'bytes', 'referrer', 'agent'],
    ...['protocol', 'user', 'ident', 'host', 'proxies', 'extra', 'message'],
  ],
  optional: [
    'protocol',
    'user',
    'ident',
    'host',
    'proxies',
    'extra',
    'message',
  ],
  samples: [
    {
      text: '203.0.113.9 - - [14/Mar/2025:09:26:53 +0100] "GET /cart?id=7 HTTP/1.1" 200 512 "https://example.org/" "Tern/3.0 (Linux)"',
      cells: {
        ip: '203.0.113.9',
        time: '2025-03-14 08:26:53',
        method: 'GET',
        url: '/cart?id=7',
        status: 200,
        bytes: 512,
        referrer: 'https://example.org/',
        agent: 'Tern/3.0 (Linux)',
        protocol: 'HTTP/1.1',
      },
    },
    {
      text: 'shop.example.org:443 2001:db8::1 - night shift [14/Mar/2025:09:26:53 -0330] "HEAD / HTTP/2.0" 304 -',
      cells: {
        host: 'shop.example.org:443',
        ip: '2001:db8::1',
        user: 'night shift',
        time: '2025-03-14 12:56:53',
        bytes: null,
      },
    },
    {
      text: raw`192.0.2.1, 10.0.0.2 - - [14/Mar/2025:09:26:53 +0000] "\x16\x03" 400 0 "-" "Slate 8\"" "-" 0.031`,
      cells: {
        ip: '192.0.2.1',
        proxies: '10.0.0.2',
        method: null,
        url: raw`\x16\x03`,
        referrer: null,
        agent: raw`Slate 8\"`,
        extra: '"-" 0.031',
      },
    },
  ],
};
