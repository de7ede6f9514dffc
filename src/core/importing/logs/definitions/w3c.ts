import type { LogDefinition } from './LogDefinition';

/** The W3C extended format of IIS. Its other columns come from `#Fields`. */
export const w3c: LogDefinition = {
  name: 'w3c',
  columns: ['time', 'message'],
  optional: ['message'],
  samples: [
    {
      text: '#Fields: date time c-ip cs-username sc-status\n2025-03-14 09:26:53 192.0.2.1 - 404',
      cells: {
        timestamp: '2025-03-14 09:26:53',
        'c-ip': '192.0.2.1',
        'cs-username': null,
        'sc-status': 404,
      },
    },
    {
      text: '#Date: 2025-03-14 00:00:00\n#Fields: time cs(User-Agent) time-taken\n09:26:53\t"Tern ""3"" beta"  0.25',
      cells: {
        timestamp: '2025-03-14 09:26:53',
        'cs(User-Agent)': 'Tern "3" beta',
        'time-taken': 0.25,
      },
    },
  ],
};
