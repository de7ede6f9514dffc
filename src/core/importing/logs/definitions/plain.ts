import { ALL_LEVELS } from './levels';
import type { PatternDefinition } from './LogDefinition';
import { ANY_STAMP, DATED_STAMPS } from './stamps';

const { raw } = String;

const LEADS = [
  raw`\[?`,
  raw`\[?[A-Z][a-z]{2} `,
  raw`\[?(?<level>[A-Z]{4}[A-Z]*)\]?:?  *\[?`,
  raw`[a-z]{2}[a-z]*="?`,
  raw`[A-Z], \[`,
];

const GAP = raw`:?[ \t]*(?:[-|][ \t]+)?`;
const QUIET_LEVEL = raw`(?<level>(?:${ALL_LEVELS.map(withEitherInitial).join('|')})\d?)`;
const LOUD_LEVEL = `(?<level>${ALL_LEVELS.join('|').toUpperCase()})`;

// A level that follows the stamp leaves the message. One further on stays in it.
const LEVEL_PLACES = [
  raw`\[?(?:${LOUD_LEVEL}\b(?: *\])?|${QUIET_LEVEL} *[\]:\t])${GAP}`,
  raw`(?<message>(?:\[\w*:|level=)${QUIET_LEVEL})`,
  raw`(?<message>(?:[!-~]+ +){0,4}?[!-~]*?\b${LOUD_LEVEL}\b)`,
];

// The client's address stays in the message. Only Apache 2.4, which also logs
// a pid, may append a port to it.
const IP = raw`(?<ip>[\da-f.:]+)`;
const CLIENT_PATTERNS = [
  raw`(?<message>\d+#\d+: \*\d+ .*?, client: ${IP},)`,
  raw`(?<message>\] \[pid [^\]]*\] .*?\[client (?:${IP}:\d+|${IP})\])`,
  raw`(?<message>\[client ${IP}\])`,
];

function withEitherInitial(word: string): string {
  return `[${word[0]}${word[0].toUpperCase()}]${word.slice(1)}`;
}

/** An application's log, and the error logs of nginx and Apache. */
export const plain: PatternDefinition = {
  name: 'plain',
  leads: LEADS,
  pattern: raw`(?:${LEADS.join('|')})${ANY_STAMP}[\]"]?${GAP}(?:${LEVEL_PLACES.join('|')})?(?:${CLIENT_PATTERNS.join('|')})?`,
  stamps: DATED_STAMPS,
  rest: 'message',
  columns: ['time', 'level', 'message', 'ip'],
  optional: ['level', 'ip'],
  samples: [
    {
      text: '2025-03-14 09:26:53,672 ERROR Invoice failed\n\tat Rates.find(Rates.java:41)',
      cells: {
        timestamp: '2025-03-14 09:26:53',
        level: 'ERROR',
        message: 'Invoice failed\n\tat Rates.find(Rates.java:41)',
      },
    },
    {
      text: '2025/03/14 09:26:53 [warn] 54#0: *1 upstream timed out',
      cells: { level: 'warn', message: '54#0: *1 upstream timed out' },
    },
    {
      text: '[Thu Feb 29 09:26:53.103522 2024] [core:error] [pid 35] No such file',
      cells: {
        timestamp: '2024-02-29 09:26:53',
        level: 'error',
        message: '[core:error] [pid 35] No such file',
      },
    },
    {
      text: '2025/03/14 09:26:53 [error] 54#0: *1 timed out, client: 2001:db8::7, server: shop',
      cells: {
        ip: '2001:db8::7',
        message: '54#0: *1 timed out, client: 2001:db8::7, server: shop',
      },
    },
    {
      text: '[Thu Feb 29 09:26:53.103522 2024] [core:error] [pid 35] [client 192.0.2.7:4410] Denied',
      cells: {
        ip: '192.0.2.7',
        message: '[core:error] [pid 35] [client 192.0.2.7:4410] Denied',
      },
    },
    {
      text: '[Thu Feb 29 09:26:53 2024] [error] [client 192.0.2.7] Denied',
      cells: { ip: '192.0.2.7', message: '[client 192.0.2.7] Denied' },
    },
    {
      text: '2025-03-14T09:26:53+05:30 [main] WARN pool is full',
      cells: {
        timestamp: '2025-03-14 03:56:53',
        level: 'WARN',
        message: '[main] WARN pool is full',
      },
    },
    {
      text: 'INFO [14-Mar-2025 09:26:53 UTC] Error budget reset',
      cells: { level: 'INFO', message: 'Error budget reset' },
    },
    {
      text: 'W, [2025-03-14T09:26:53.120934 #12]  WARN -- : Slow query',
      cells: { timestamp: '2025-03-14 09:26:53', level: 'WARN' },
    },
    {
      text: 'time="2025-03-14T09:26:53Z" level=fatal msg="no disk"',
      cells: { level: 'fatal', message: 'level=fatal msg="no disk"' },
    },
  ],
};

/** For a file that is named like a log but starts with no entry: a row a line. */
export const lines: PatternDefinition = {
  ...plain,
  name: 'lines',
  leads: undefined,
  samples: [
    { text: 'Starting up', cells: { timestamp: null, message: 'Starting up' } },
  ],
};
