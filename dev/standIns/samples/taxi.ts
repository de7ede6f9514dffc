import { seeded } from '../../../bench/data/seededSql';
import { sqlText } from '../../../src/core/engine/sql';

const ZONES_BY_BOROUGH = {
  Manhattan:
    'Midtown, Upper East Side, Upper West Side, Chelsea, Murray Hill, East Village, West Village, SoHo, TriBeCa, Harlem',
  Queens:
    'JFK Airport, LaGuardia Airport, Astoria, Long Island City, Flushing, Jamaica, Forest Hills, Sunnyside',
  Brooklyn:
    'Williamsburg, Park Slope, DUMBO, Bushwick, Greenpoint, Flatbush, Red Hook, Coney Island',
  Bronx: 'Mott Haven, Fordham, Riverdale, Pelham Bay, Belmont',
  'Staten Island': 'St. George, Stapleton, Great Kills',
};

const ZONES = Object.entries(ZONES_BY_BOROUGH).flatMap(([borough, zones]) =>
  zones.split(', ').map(zone => ({ borough, zone })),
);

const TRIPS = 1_000_000;
const DAYS = 31;

export function zonesSql(): string {
  const rows = ZONES.map(
    ({ borough, zone }, index) =>
      `(${index + 1}, ${sqlText(borough)}, ${sqlText(zone)})`,
  );

  return `
    SELECT *, CASE WHEN "Zone" LIKE '%Airport' THEN 'Airports'
      WHEN Borough = 'Manhattan' THEN 'Yellow Zone' ELSE 'Boro Zone' END AS service_zone
    FROM (VALUES ${rows.join(', ')}) AS zones(LocationID, Borough, "Zone")`;
}

/** Made-up rides, under the published dataset's column names. */
export function tripsSql(): string {
  const random = seeded(3);

  return `
    WITH rides AS (
      SELECT i, i / ${TRIPS / DAYS} AS day,
        TIMESTAMP '2021-01-01' + to_seconds(floor(86400 * (
          day + 0.1 * sin(2 * pi() * day) + 0.2 * sin(2 * pi() * day * 4.5 / ${DAYS})))) AS picked_up,
        1 + ${random.skewedBelow(ZONES.length)} AS from_zone,
        (0.4 + ${random.skewedBelow(900)} / 100 * (1 + from_zone / 12))::DECIMAL(6, 2) AS miles,
        (3 + round(miles * 5) / 2)::DECIMAL(8, 2) AS fare,
        if(${random.fraction()} < 0.74, 1, 2) AS payment,
        if(payment = 1, fare * (0.1 + 0.2 * ${random.fraction()}), 0)::DECIMAL(8, 2) AS tip,
        if(miles > 12, 6.12, 0) AS tolls
      FROM range(${TRIPS}) AS numbers(i))
    SELECT 1 + ${random.below(2)} AS VendorID,
      picked_up AS tpep_pickup_datetime,
      picked_up + to_seconds(floor(miles * 190) + ${random.below(400)}) AS tpep_dropoff_datetime,
      1 + ${random.skewedBelow(5)} AS passenger_count,
      miles AS trip_distance,
      from_zone AS PULocationID,
      1 + ${random.skewedBelow(ZONES.length)} AS DOLocationID,
      payment AS payment_type,
      fare AS fare_amount,
      tip AS tip_amount,
      tolls AS tolls_amount,
      fare + tip + tolls AS total_amount
    FROM rides`;
}
