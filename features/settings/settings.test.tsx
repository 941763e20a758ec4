import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fake-services';
import { SETTINGS_KEY } from '@/store/persistence/locations';
import { launchApp } from '@/testing/screens/app';
import {
  getCheckbox,
  longPressButton,
  pickOption,
  pressButton,
  toggleCheckbox,
} from '@/testing/screens/controls';
import { createProjectFixture, readSettings } from '@/testing/screens/project';

function openSettings(services = createFakeServices()) {
  return launchApp(services, '/settings');
}

test.each([
  ['Default units', 'Inches', { defaultUnits: 'in' }],
  ['Snap angle', '5°', { snapDeg: 5 }],
  ['Snap angle', 'Off', { snapDeg: 0 }],
])('the %s picker stores "%s"', async (label, optionLabel, expected) => {
  const services = await openSettings();

  await pickOption(label, optionLabel);

  expect(readSettings(services)).toMatchObject(expected);
});

test('haptics play by default', async () => {
  const { haptics } = await launchApp(createProjectFixture().services);

  await longPressButton('Bodice');

  expect(haptics.playedEffects).toEqual(['impact']);
});

test('no haptic plays once Haptics is off', async () => {
  const { haptics } = await openSettings(createProjectFixture().services);

  await toggleCheckbox('Haptics');
  await pressButton('Back');
  await longPressButton('Bodice');

  expect(haptics.playedEffects).toEqual([]);
});

test('a setting that cannot be stored is reported and stays unchanged', async () => {
  const { keyValueStorage } = await openSettings();
  keyValueStorage.setFull(true);

  await toggleCheckbox('Haptics');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(getCheckbox('Haptics')).toBeChecked();
});

test('an unreadable settings record is reported', async () => {
  const services = createFakeServices();
  services.keyValueStorage.setString(SETTINGS_KEY, '{"trunc');

  await openSettings(services);

  expect(screen.getByText(/^Your settings couldn’t be read/)).toBeOnTheScreen();
});

test('Manage subscription opens the store', async () => {
  const { billing } = await openSettings();

  await pressButton('Manage subscription');

  expect(billing.getManageCallCount()).toBe(1);
});

test('Manage subscription reports an unreachable store', async () => {
  const { billing } = await openSettings();
  billing.setMode('offline');

  await pressButton('Manage subscription');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test.each([
  ['Privacy', /Google Play Services for AR/],
  ['Open-source licences', 'pdf-lib'],
  ['Capture guide', 'Lay pieces on your cutting mat'],
  ['Oaktag Premium', 'Subscribe'],
])('the %s row opens its page', async (label, expectedText) => {
  await openSettings();

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
