import { readableName } from '../../src/core/ask/scope/identifiers';
import type { ModelSchema } from '../../src/ports/ModelRunner';

interface Canned {
  /** Offered to the user when nothing matches. */
  example: string;
  /** The whole question, so that a different one never gets this answer. */
  asks: RegExp;
  /** The columns of each table that the query reads. */
  needs: string[][];
  sql(...tables: string[]): string;
}

const LOG = ['ip', 'time', 'url', 'status'];
const TREES = ['qSpecies', 'qCaretaker', 'PlantDate'];
const TRIPS = ['tpep_pickup_datetime', 'PULocationID', 'tip_amount'];
const ZONES = ['LocationID', 'Borough', 'Zone'];

const byPickup = (trips: string, zones: string) =>
  `${trips} AS t JOIN ${zones} AS z ON t.PULocationID = z.LocationID`;

const CANNED: Canned[] = [
  ...['time', 'timestamp'].map(time => ({
    example: 'count of 500s per hour',
    asks: /^500(s| errors) by hour$/,
    needs: [[time, 'status']],
    sql: (log: string) =>
      `SELECT date_trunc('hour', ${time}) AS hour, count(*) AS errors FROM ${log} WHERE status = 500 GROUP BY 1 ORDER BY 1`,
  })),
  {
    example: 'top 10 URLs',
    asks: /^top (10 )?(urls|pages)$/,
    needs: [LOG],
    sql: log =>
      `SELECT url, count(*) AS requests FROM ${log} GROUP BY 1 ORDER BY 2 DESC LIMIT 10`,
  },
  {
    example: 'how many different IPs',
    asks: /^(different|unique|distinct) (ips|visitors)$/,
    needs: [LOG],
    sql: log => `SELECT count(DISTINCT ip) AS ips FROM ${log}`,
  },
  {
    example: 'pivot status by hour',
    asks: /^pivot (of )?status by hour$/,
    needs: [LOG],
    sql: log =>
      `SELECT date_trunc('hour', time) AS hour, ${[2, 3, 4, 5].map(
        first =>
          `count(*) FILTER (WHERE status // 100 = ${first}) AS "${first}xx"`,
      )} FROM ${log} GROUP BY 1 ORDER BY 1`,
  },
  {
    example: 'most common species',
    asks: /^(most common|top( 10)?) (tree )?species$/,
    needs: [TREES],
    sql: trees =>
      `SELECT qSpecies AS species, count(*) AS trees FROM ${trees} GROUP BY 1 ORDER BY 2 DESC LIMIT 10`,
  },
  {
    example: 'trees planted per year',
    asks: /^trees (planted )?by year$/,
    needs: [TREES],
    sql: trees =>
      `SELECT date_trunc('year', PlantDate) AS year, count(*) AS trees FROM ${trees} WHERE PlantDate IS NOT NULL GROUP BY 1 ORDER BY 1`,
  },
  {
    example: 'average tip by borough',
    asks: /^average tip by (pickup )?borough$/,
    needs: [TRIPS, ZONES],
    sql: (trips, zones) =>
      `SELECT z.Borough, round(avg(t.tip_amount), 2) AS average_tip FROM ${byPickup(trips, zones)} GROUP BY 1 ORDER BY 2 DESC`,
  },
  {
    example: 'summary of trips by borough',
    asks: /^(summary of )?trips by (pickup )?borough$/,
    needs: [TRIPS, ZONES],
    sql: (trips, zones) =>
      `SELECT z.Borough, count(*) AS trips, sum(t.tip_amount) AS tips FROM ${byPickup(trips, zones)} GROUP BY 1 ORDER BY 2 DESC`,
  },
  {
    example: 'trips per day',
    asks: /^trips by day$/,
    needs: [TRIPS],
    sql: trips =>
      `SELECT date_trunc('day', tpep_pickup_datetime) AS day, count(*) AS trips FROM ${trips} GROUP BY 1 ORDER BY 1`,
  },
];

/** The canned questions that these tables can answer. */
export function cannedFor({ tables }: ModelSchema) {
  const tableWith = (needed: string[]) =>
    tables.find(({ columns }) =>
      needed.every(name =>
        columns.some(own => own.name.toLowerCase() === name.toLowerCase()),
      ),
    );

  return CANNED.flatMap(({ needs, sql, ...canned }) => {
    const names = needs
      .flatMap(needed => tableWith(needed) ?? [])
      .map(table => readableName(table.name));

    return names.length === needs.length
      ? [{ ...canned, sql: sql(...names) }]
      : [];
  });
}
