import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { collectLicences } from './collectLicences';

const TARGET = join(__dirname, '../../src/screens/settings/licences.json');

writeFileSync(TARGET, `${JSON.stringify(collectLicences(), null, 2)}\n`);
