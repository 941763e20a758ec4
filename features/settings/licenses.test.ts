import { dependencies } from '@/package.json';

import licenseGroups from './licenses.json';

test('licenses.json lists exactly the dependencies (`npm run licenses` regenerates it)', () => {
  const names = licenseGroups.flatMap(({ packages }) => packages.map(({ name }) => name));

  expect(names.sort()).toEqual(Object.keys(dependencies).sort());
});
