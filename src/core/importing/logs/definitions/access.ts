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

const UP_TO_AGENT = [1, 2, 3, 4, 5, 6].map(at => `length(quoted[${at}])`);

/** Splitting takes a third of the pattern's time. */
const shortcut: Shortcut = {
  steps: [
    `string_split(entry, '"') AS quoted`,
    `string_split(quoted[1], ' ') AS client, string_split(quoted[2], ' ') AS request,
      string_split(quoted[3], ' ') AS reply`,
  ],
  applies: raw`NOT contains(entry, '\"')
    AND (len(quoted) = 3 OR len(quoted) >= 7 AND quoted[5] = ' ')
    AND len(client) BETWEEN 6 AND 7 AND client[-5] = '-' AND strlen(client[-2]) = 6
    AND NOT contains(quoted[1], ',')
    AND len(request) = 3 AND request[1] BETWEEN 'A' AND 'Z' AND starts_with(request[3], 'HTTP/')
    AND regexp_full_match(quoted[3], ' \d{3} (?:-|\d{1,18}) ?')`,
  captures: {
    host: 'client[-7]',
    ip: 'client[-6]',
    user: `nullif(client[-4], '-')`,
    time: 'client[-3][2:]',
    zone: 'client[-2][:5]',
    method: 'request[1]',
    url: `nullif(request[2], '')`,
    protocol: 'request[3]',
    status: 'reply[2]',
    bytes: `nullif(reply[3], '-')`,
    referrer: `if(quoted[4] IN ('', '-'), NULL, quoted[4])`,
    agent: `if(quoted[6] IN ('', '-'), NULL, quoted[6])`,
    extra: `CASE WHEN len(quoted) > 7 OR quoted[7] <> ''
      THEN nullif(ltrim(entry[${UP_TO_AGENT.join(' + ')} + 7:], ' '), '') END`,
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
