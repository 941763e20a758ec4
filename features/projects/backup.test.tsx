import { screen } from '@testing-library/react-native';

import { launchApp } from '@/testing/screens/app';
import { getButton, longPressButton, pressButton, queryHeading } from '@/testing/screens/controls';
import {
  createProjectFixture,
  readProjects,
  readSettings,
  writeSettings,
} from '@/testing/screens/project';
import { savePieceWithImage, writeBackupBytes } from '@/testing/storage';

async function shareBackup({ services }) {
  await launchApp(services);
  await longPressButton('Bodice');
  await pressButton('Back up');
  return services.sharing.sharedFiles[0];
}

async function restoreFile(services, bytes) {
  services.filePicker.setFile(bytes);
  await pressButton('Settings');
  await pressButton('Restore a backup');
}

test('a backup needs no free export and uses none', async () => {
  const fixture = createProjectFixture({ name: 'Front' });
  writeSettings(fixture.services, { freeExportsUsed: 3 });

  const { fileName } = await shareBackup(fixture);

  expect(fileName).toMatch(/^Bodice.*\.oaktag$/);
  expect(readSettings(fixture.services).freeExportsUsed).toBe(3);
});

test('a shared backup is restored as a new project, and shown on Home', async () => {
  const fixture = createProjectFixture();
  await savePieceWithImage(fixture.getState, 'Front');
  const { bytes } = await shareBackup(fixture);

  await restoreFile(fixture.services, bytes);

  expect(screen.getAllByText(/^1 piece · /)).toHaveLength(2);
  expect(getButton('New Project')).toBeOnTheScreen();
});

test.each([
  ['foreign', () => Buffer.from('%PDF-1.7'.repeat(20)), 'This file isn’t an Oaktag backup'],
  ['truncated', (bytes) => bytes.subarray(0, -10), /^This backup is incomplete or damaged/],
])('a %s file is refused and adds no project', async (_description, getBytes, expectedMessage) => {
  const backupBytes = await writeBackupBytes(createProjectFixture({ name: 'Front' }));
  const services = await launchApp();

  await restoreFile(services, getBytes(backupBytes));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readProjects(services)).toEqual([]);
});

test('a cancelled file picker leaves Settings open', async () => {
  await restoreFile(await launchApp(), null);

  expect(queryHeading('Settings')).toBeOnTheScreen();
});
