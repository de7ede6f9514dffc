import { sum } from 'd3-array';
import type { Sheet } from '../../ports/records/sheet';
import type { SampleDataset } from '../../ports/SampleDataset';

const TAXI_RELEASES =
  'https://github.com/DataTalksClub/nyc-tlc-data/releases/download';

export const SAMPLE_DATASETS: SampleDataset[] = [
  {
    id: 'logs',
    source: 'Elastic examples (Apache-2.0)',
    files: [
      {
        name: 'Server logs.log',
        url: 'https://raw.githubusercontent.com/elastic/examples/master/Common%20Data%20Formats/apache_logs/apache_logs',
        size: 2_400_000,
      },
    ],
  },
  {
    id: 'city',
    source: 'DataSF (PDDL)',
    files: [
      {
        name: 'Street trees.csv',
        url: 'https://data.sfgov.org/api/views/tkzw-k3nq/rows.csv?accessType=DOWNLOAD',
        size: 43_000_000,
      },
    ],
  },
  {
    id: 'taxi',
    source: 'NYC Taxi and Limousine Commission',
    files: [
      {
        name: 'Trips.csv.gz',
        url: `${TAXI_RELEASES}/yellow/yellow_tripdata_2021-01.csv.gz`,
        size: 25_031_880,
      },
      {
        name: 'Zones.csv',
        url: `${TAXI_RELEASES}/misc/taxi_zone_lookup.csv`,
        size: 12_000,
      },
    ],
  },
];

/** Where a sample is, if all of it is in the library and in one place. */
export function findSample({ files }: SampleDataset, sheets: Sheet[]) {
  const isWhole = (first: Sheet) =>
    files.every(({ url }) =>
      sheets.some(
        sheet => sheet.sourceUri === url && sheet.folderId === first.folderId,
      ),
    );
  const found = sheets.find(
    sheet =>
      sheet.sourceUri === files[0].url &&
      sheet.status === 'ready' &&
      isWhole(sheet),
  );

  if (files.length === 1) {
    return found && { sheetId: found.id, folderId: null };
  }
  return found?.folderId
    ? { sheetId: found.id, folderId: found.folderId }
    : undefined;
}

export function downloadSize(samples: SampleDataset[]): number {
  return sum(
    samples.flatMap(sample => sample.files),
    file => file.size,
  );
}
