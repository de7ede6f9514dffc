import { sqlTextList } from '../../../engine/sql';
import type { PatternDefinition } from './LogDefinition';
import { ANY_STAMP, DATED_STAMPS } from './stamps';

const { raw } = String;

// A priority is eight times the facility, plus the severity.
const SEVERITIES = 'emerg alert crit err warning notice info debug'.split(' ');
const FACILITIES =
  `kern user mail daemon auth syslog lpr news uucp cron authpriv
  ftp ntp audit alert clock local0 local1 local2 local3 local4 local5 local6 local7`.split(
    /\s+/,
  );

const PRIORITY = raw`<(?<facility>(?<level>\d\d?\d?))>1? ?`;

const HOST = raw`(?: (?:-|(?<host>[\w.:-]*\w)) | *)`;
const RFC_3164 = raw`(?<program>[\w ./-]+)\[(?<pid>\d+)\]:|(?<program>[\w./-]+)\[(?<pid>\d+)\] |(?<program>[^\s:]+):(?: |$)`;
const RFC_5424 = raw`(?:-|(?<program>\S+)) (?:-|(?<pid>\d+)) (?:-|(?<msgid>\S+)) (?:-|(?<data>(?:\[(?:[^\]\\]|\\.)*\])+))(?: |$)`;

export const syslog: PatternDefinition = {
  name: 'syslog',
  leads: ['', PRIORITY],
  pattern: `(?:${PRIORITY})?${ANY_STAMP}${HOST}(?:${RFC_3164}|${RFC_5424})? *\ufeff?`,
  stamps: DATED_STAMPS,
  rest: 'message',
  decode: {
    level: priority => `${sqlTextList(SEVERITIES)}[${priority}::INT % 8 + 1]`,
    facility: priority =>
      `${sqlTextList(FACILITIES)}[${priority}::INT // 8 + 1]`,
  },
  columns: [
    ...['time', 'level', 'host', 'program', 'message'],
    ...['pid', 'facility', 'msgid', 'data'],
  ],
  optional: ['level', 'host', 'program', 'pid', 'facility', 'msgid', 'data'],
  samples: [
    {
      text: 'Mar  4 09:26:53 larch sshd[311]: Connection closed',
      cells: {
        host: 'larch',
        program: 'sshd',
        pid: '311',
        message: 'Connection closed',
      },
    },
    {
      text: '<34>Oct 11 22:14:15 larch su: authentication failure',
      cells: { level: 'crit', facility: 'auth', program: 'su' },
    },
    {
      text: '2025-03-14T09:26:53.203151+02:00 larch kernel: eth0: link is up',
      cells: {
        timestamp: '2025-03-14 07:26:53',
        program: 'kernel',
        message: 'eth0: link is up',
      },
    },
    {
      text: raw`<165>1 2025-03-14T09:26:53.003Z larch.example.org billing - ID47 [run@32473 note="a\]b"] Invoice sent`,
      cells: {
        timestamp: '2025-03-14 09:26:53',
        level: 'notice',
        facility: 'local4',
        host: 'larch.example.org',
        program: 'billing',
        msgid: 'ID47',
        data: raw`[run@32473 note="a\]b"]`,
        message: 'Invoice sent',
      },
    },
  ],
};
