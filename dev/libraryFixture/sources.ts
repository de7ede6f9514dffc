import { gzipSync } from 'node:zlib';

const table = (...lines: string[]) => `${lines.join('\n')}\n`;

const request = (second: number, url: string, status: number) =>
  `192.0.2.${second} - - [14/Mar/2025:09:00:0${second} +0100] "GET ${url} HTTP/1.1" ${status} 512 "-" "Tern/3.0"`;

/** Every reading, with cells that are written otherwise than their values print. */
const READINGS = {
  text: ['naïve', 'two, words', '日本語'],
  blank: ['', 'N/A', ''],
  bool: ['true', 'FALSE', ''],
  whole: ['1', '-20', 'N/A'],
  decimal: ['1.50', '1.5', '-0.25'],
  float: ['1e-7', '0.30000000000000004', '1e+20'],
  point: ['$1,234.50', '$2.00', '($3.25)'],
  comma: ['1.234,50 €', '2,00 €', '-3,25 €'],
  percent: ['12%', '0.5%', '100%'],
  padded: ['007', '010', '123'],
  day: ['2025-03-14', '2024-02-29', ''],
  time: ['2025-03-14 09:00:00', '2025-03-14T10:30', '2025-03-14 11:00:00.25'],
  zoned: ['2025-03-14T09:00:00Z', '2025-03-14T09:00:00+02:00', ''],
  dmy: ['14/03/2025', '01/02/2025', ''],
  mdy: ['03/14/2025 9:05 PM', '01/02/2025 12:00 AM', ''],
  unsure: ['01/02/2025', '03/04/2025', ''],
};

const COLUMNS = Object.entries(READINGS).map(([name, cells]) => [
  name,
  ...cells,
]);

export const SOURCES = {
  'readings.tsv': table(
    ...COLUMNS[0].map((_, row) => COLUMNS.map(cells => cells[row]).join('\t')),
  ),
  'ragged.csv': table('a,b,c', '1,x,2', '3,y', '4,z,5,6', '7,w,8', '9,v,0'),
  'events.jsonl': table(
    '{"id":1,"user":{"name":"a"}}',
    '{"id":2,"user":{"name":"b"},"ok":true}',
  ),
  'Shop/orders.csv': table(
    'item,units,price',
    'Lamp,3,19.99',
    'Desk,1,250.00',
    'Vase,2,7.25',
    'Lamp,10,18.00',
  ),
  'Shop/rates.csv': table('item,tax', 'Lamp,0.2', 'Desk,0.1', 'Vase,0.0'),
  'web/access.log.1.gz': gzipSync(table(request(1, '/', 200))),
  'web/access.log': table(request(2, '/a%40b', 404), request(3, '/pay', 500)),
};
