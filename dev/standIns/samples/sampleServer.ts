import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { cachedInput } from '../../../bench/data/cachedInput';
import { writeQuery } from '../../../bench/data/seededSql';
import { SAMPLE_DATASETS } from '../../../src/core/samples/catalog';
import type { SampleDataset } from '../../../src/ports/SampleDataset';
import { serveOnLoopback } from '../../host/loopback';
import { accessLogSql } from './accessLog';
import { streetTreesSql } from './streetTrees';
import { tripsSql, zonesSql } from './taxi';

const BARE_LINES = `FORMAT csv, HEADER false, QUOTE '', DELIMITER '\t'`;

const GENERATED: Record<
  string,
  { sql(): string; size: number; options?: string }
> = {
  'Server logs.log': {
    sql: accessLogSql,
    size: 2_100_000,
    options: BARE_LINES,
  },
  'Street trees.csv': { sql: streetTreesSql, size: 23_000_000 },
  'Trips.csv.gz': { sql: tripsSql, size: 18_000_000 },
  'Zones.csv': { sql: zonesSql, size: 1_200 },
};

const pathOf = (name: string) => `/${encodeURIComponent(name)}`;

/** Stands in for the public samples, with data generated on first request. */
export async function startSampleServer() {
  const { url, close } = await serveOnLoopback((request, response) => {
    const name = Object.keys(GENERATED).find(
      known => pathOf(known) === request.url,
    );

    if (name) {
      send(name, response).catch(() => response.destroy());
    } else {
      response.writeHead(404).end();
    }
  });

  const datasets: SampleDataset[] = SAMPLE_DATASETS.map(({ id, files }) => ({
    id,
    source: 'generated on this computer',
    files: files.map(({ name }) => ({
      name,
      url: url + pathOf(name),
      size: GENERATED[name].size,
    })),
  }));

  return { datasets, close };
}

async function send(name: string, response: ServerResponse): Promise<void> {
  const { sql, options } = GENERATED[name];
  const path = await cachedInput(`sample ${name}`, draft =>
    writeQuery(sql(), draft, options),
  );

  response.setHeader('Content-Length', (await stat(path)).size);
  await pipeline(createReadStream(path), response);
}
