import { seeded } from '../../../bench/data/seededSql';

const SPECIES = [
  'Platanus x hispanica :: London Plane',
  'Lophostemon confertus :: Brisbane Box',
  'Prunus cerasifera :: Cherry Plum',
  'Magnolia grandiflora :: Southern Magnolia',
  'Ginkgo biloba :: Maidenhair Tree',
  'Arbutus unedo :: Strawberry Tree',
  'Olea europaea :: Olive Tree',
  'Acer rubrum :: Red Maple',
  'Quercus agrifolia :: Coast Live Oak',
  'Jacaranda mimosifolia :: Jacaranda',
];

const STREETS = [
  'Market St',
  'Mission St',
  'Ocean Ave',
  'Lake St',
  'Pine St',
  'Bay St',
  'Sunset Blvd',
  'Grove St',
];

/** Made-up trees, under the published dataset's column names. */
export function streetTreesSql(): string {
  const random = seeded(2);

  return `
    SELECT i + 1 AS TreeID,
      ${random.oneOf(['DPW Maintained', 'Permitted Site', 'Undocumented', 'Significant Tree'])} AS qLegalStatus,
      ${random.oneOf(SPECIES)} AS qSpecies,
      (1 + ${random.below(3000)}) || ' ' || ${random.oneOf(STREETS)} AS qAddress,
      if(${random.fraction()} < 0.98, 'Tree', 'Landscaping') AS PlantType,
      ${random.oneOf(['Private', 'DPW', 'Port', 'Rec/Park', 'Schools'])} AS qCaretaker,
      CASE WHEN ${random.fraction()} < 0.8
        THEN DATE '2024-12-31' - ${random.skewedBelow(20_000)}::INTEGER END AS PlantDate,
      2 + ${random.skewedBelow(48)} AS DBH,
      (37.71 + 0.09 * ${random.fraction()})::DECIMAL(9, 6) AS Latitude,
      (-122.51 + 0.13 * ${random.fraction()})::DECIMAL(9, 6) AS Longitude
    FROM range(200000) AS numbers(i)`;
}
