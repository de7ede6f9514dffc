import { seeded } from '../../../bench/data/seededSql';

const PAGES = [
  '/',
  '/products',
  '/static/app.js',
  '/static/site.css',
  '/api/cart',
  '/search?q=desk+lamp',
  '/api/checkout',
  '/account/orders',
  '/blog/winter-sale',
  '/robots.txt',
];

const AGENTS = [
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/131.0 Safari/537.36',
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 Mobile Safari/604.1',
  'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/131.0 Mobile Safari/537.36',
  'Mozilla/5.0 (X11; Linux x86_64; rv:133.0) Gecko/20100101 Firefox/133.0',
  'curl/8.11.0',
];

const REFERRERS = [
  '-',
  'https://shop.example.org/',
  'https://search.example.com/',
];

// Networks that are reserved for documentation.
const NETWORKS = ['203.0.113.', '198.51.100.', '192.0.2.'];

const LINES = 12_000;
const DAYS = 2;

/** A shop's traffic, quiet at night, with a checkout outage on the second day. */
export function accessLogSql(): string {
  const random = seeded(1);

  return `
    WITH visits AS (
      SELECT i, i / ${LINES / DAYS} AS day,
        TIMESTAMP '2025-03-10' + to_seconds(floor(86400 * (day + 0.11 * sin(2 * pi() * day)))) AS seen,
        seen BETWEEN '2025-03-11 14:10' AND '2025-03-11 16:40' AND ${random.fraction()} < 0.3 AS in_outage,
        ${random.fraction()} AS luck
      FROM range(${LINES}) AS numbers(i))
    SELECT format('{} - - [{} +0000] "{} {} HTTP/1.1" {} {} "{}" "{}"',
      ${random.oneOf(NETWORKS)} || (1 + ${random.skewedBelow(250)}),
      strftime(seen, '%d/%b/%Y:%H:%M:%S'),
      if(in_outage OR ${random.fraction()} < 0.06, 'POST', 'GET'),
      CASE WHEN in_outage THEN '/api/checkout'
        WHEN luck > 0.99 THEN '/unsubscribe?email=reader' || ${random.below(90)} || '%40example.org'
        WHEN luck > 0.7 THEN '/products/' || (100 + ${random.skewedBelow(200)})
        ELSE ${random.oneOf(PAGES)} END,
      CASE WHEN in_outage OR luck < 0.006 THEN 500 WHEN luck < 0.04 THEN 404
        WHEN luck < 0.06 THEN 301 WHEN luck < 0.15 THEN 304 ELSE 200 END,
      300 + ${random.skewedBelow(90_000)},
      ${random.oneOf(REFERRERS)},
      ${random.oneOf(AGENTS)})
    FROM visits`;
}
