import { collectLicences } from '../../../dev/licences/collectLicences';
import { dependencies } from '../../../package.json';
import licences from '../../../src/screens/settings/licences.json';

test('the list matches what is installed (`npm run licences` renews it)', () => {
  expect(licences.projects).toEqual(collectLicences().projects);
});

test('every dependency is listed, under a named licence', () => {
  const named = licences.projects.filter(project => project.licence !== '');

  expect(named.map(project => project.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
