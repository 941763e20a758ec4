import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fake-services';
import { SCHEMA_VERSION_KEY } from '@/store/persistence/locations';
import { SCHEMA_VERSION } from '@/store/persistence/schema-version';
import { launchApp, suppressErrorLog } from '@/testing/screens/app';
import { getButton, pressButton, queryHeading } from '@/testing/screens/controls';
import { createProjectFixture } from '@/testing/screens/project';
import { dumpStorage } from '@/testing/storage';

test.each([
  ['/unknown', 'Page not found'],
  ['/projects/unknown', 'Project not found'],
  ['/projects/unknown/review', 'Project not found'],
])('the link %s shows "%s" and leads to Home', async (url, expectedTitle) => {
  await launchApp(createFakeServices(), url);
  expect(queryHeading(expectedTitle)).toBeOnTheScreen();

  await pressButton('Go to projects');

  expect(getButton('New Project')).toBeOnTheScreen();
});

test('Back from a project that a link opened leads to Home', async () => {
  const { services, projectId } = createProjectFixture();
  await launchApp(services, `/projects/${projectId}`);

  await pressButton('Back');

  expect(getButton('New Project')).toBeOnTheScreen();
});

test('data from a newer version is refused untouched', async () => {
  const { services } = createProjectFixture({ name: 'Front' });
  services.keyValueStorage.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1));
  const expected = await dumpStorage(services);

  await suppressErrorLog(() => launchApp(services));

  expect(queryHeading('Update Oaktag')).toBeOnTheScreen();
  expect(await dumpStorage(services)).toEqual(expected);
});

test('the error boundary catches a render error, and Try again recovers', async () => {
  const { services } = createProjectFixture({ name: 'Front' });
  const getUri = jest.spyOn(services.documentFiles, 'getUri').mockImplementation(() => {
    throw new Error('Injected getUri failure');
  });
  await suppressErrorLog(() => launchApp(services));
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  getUri.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Bodice')).toBeOnTheScreen();
});
