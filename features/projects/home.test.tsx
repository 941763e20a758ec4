import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fake-services';
import { getProjectKey } from '@/store/persistence/locations';
import { createStores } from '@/store/stores';
import { launchApp } from '@/testing/screens/app';
import {
  closeSheet,
  enterText,
  getButton,
  longPressButton,
  pickOption,
  pressAndroidBack,
  pressButton,
  queryHeading,
  testOnAndroid,
  waitForSheetAnimation,
} from '@/testing/screens/controls';
import { createProjectFixture, readProjects, writeSettings } from '@/testing/screens/project';

const LONG_LIST_NAMES = ['Apron', 'Blazer', 'Cape', 'Dress', 'Gilet', 'Kimono', 'Robe d’été'];

function launchWithProjects(names) {
  const services = createFakeServices();
  const { createProject } = createStores(services).library.getState();
  names.forEach((name) => createProject({ name, units: 'cm' }));
  return launchApp(services);
}

describe('the project list', () => {
  test('shows the piece count and the updated date', async () => {
    await launchApp(createProjectFixture({ name: 'Front' }, { name: 'Back' }).services);

    expect(getButton('Bodice')).toHaveTextContent(/2 pieces · Today/);
  });

  test('shows a new count and thumbnail on return from the Workspace', async () => {
    const { services } = createProjectFixture({ name: 'Front' }, { name: 'Back' });
    await launchApp(services);
    const previousPath = readProjects(services)[0].thumbnailPath;

    await pressButton('Bodice');
    await pressButton('Pieces');
    await pressButton('Options for Front');
    await pressButton('Delete');
    await closeSheet();
    await pressButton('Back');

    const [{ thumbnailPath }] = readProjects(services);
    const uri = services.documentFiles.getUri(thumbnailPath);
    expect(getButton('Bodice')).toHaveTextContent(/1 piece · /);
    expect(thumbnailPath).not.toBe(previousPath);
    expect(getButton('Bodice').findAll(({ props }) => props.source?.uri === uri)).not.toHaveLength(
      0,
    );
  });

  test('reports an unreadable project and still lists the others', async () => {
    const { services, stores, projectId } = createProjectFixture();
    stores.library.getState().createProject({ name: 'Skirt', units: 'cm' });
    services.keyValueStorage.setString(getProjectKey(projectId), '{"trunc');

    await launchApp(services);

    expect(screen.getByText(/^1 project couldn’t be read/)).toBeOnTheScreen();
    expect(getButton('Skirt')).toBeOnTheScreen();
  });
});

describe('New Project', () => {
  async function submitName(name) {
    await enterText('Project name', name);
    await pressButton('Create');
  }

  test('stores the picked units', async () => {
    const services = await launchApp();
    await pressButton('New Project');

    await pickOption('Units', 'Inches');
    await submitName('Bodice');

    expect(readProjects(services)).toMatchObject([{ units: 'in' }]);
  });

  test('starts with the default units from Settings', async () => {
    const services = createFakeServices();
    writeSettings(services, { defaultUnits: 'mm' });
    await launchApp(services);
    await pressButton('New Project');

    await submitName('Bodice');

    expect(readProjects(services)).toMatchObject([{ units: 'mm' }]);
  });

  test.each([
    ['a blank name', '   ', 'Enter a name'],
    ['a name of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer'],
  ])('refuses %s', async (_description, name, expectedMessage) => {
    const services = await launchApp();
    await pressButton('New Project');

    await submitName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readProjects(services)).toEqual([]);
  });

  test('keeps the typed name when storage is full', async () => {
    const services = await launchApp();
    await pressButton('New Project');
    services.keyValueStorage.setFull(true);

    await submitName('Bodice');

    expect(screen.getByRole('alert')).toHaveTextContent('Not enough storage');
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Bodice');
  });

  testOnAndroid('closes on Back before it has opened', async () => {
    await launchApp();
    await pressButton('New Project');

    await pressAndroidBack();
    await waitForSheetAnimation();

    expect(queryHeading('New Project')).not.toBeOnTheScreen();
  });
});

describe('a long press', () => {
  async function chooseAction(label) {
    const services = await launchApp(createProjectFixture({ name: 'Front' }).services);
    await longPressButton('Bodice');
    await pressButton(label);
    return services;
  }

  test('offers Rename, which saves and opens the Workspace', async () => {
    const services = await chooseAction('Rename');

    await enterText('Project name', 'Jacket');
    await pressButton('Save');

    expect(queryHeading('Jacket')).toBeOnTheScreen();
    expect(getButton('Add Piece')).toBeOnTheScreen();
    expect(readProjects(services)).toMatchObject([{ name: 'Jacket' }]);
  });

  test('offers Duplicate, which lists a copy with the pieces', async () => {
    await chooseAction('Duplicate');

    expect(getButton('Bodice copy')).toHaveTextContent(/1 piece/);
  });

  test('offers Delete, which keeps the project unless it is confirmed', async () => {
    await chooseAction('Delete');

    await pressButton('Cancel');

    expect(getButton('Bodice')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('is absent from a short list', async () => {
    await launchWithProjects(LONG_LIST_NAMES.slice(1));

    expect(screen.queryByLabelText('Search projects')).not.toBeOnTheScreen();
  });

  test('filters a long list', async () => {
    await launchWithProjects(LONG_LIST_NAMES);

    await enterText('Search projects', 'robe');

    expect(getButton(/^Options for/)).toHaveAccessibleName('Options for Robe d’été');
  });

  test('reports no match until it is cleared', async () => {
    await launchWithProjects(LONG_LIST_NAMES);

    await enterText('Search projects', 'trousers');
    expect(queryHeading('No matching projects')).toBeOnTheScreen();
    await pressButton('Clear search');

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(LONG_LIST_NAMES.length);
  });
});

describe('Help', () => {
  test('opens the support page', async () => {
    const { links } = await launchApp();

    await pressButton('Help');

    expect(links.openedUrls).toEqual([links.supportUrl]);
  });

  test('needs a connection', async () => {
    const { connectivity, links } = await launchApp();
    connectivity.setOnline(false);

    await pressButton('Help');

    expect(screen.getByText('Help needs a connection')).toBeOnTheScreen();
    expect(links.openedUrls).toEqual([]);
  });

  test('opens the capture guide in a build without a support URL', async () => {
    const { links } = await launchApp();
    links.supportUrl = null;

    await pressButton('Help');

    expect(queryHeading('Capture guide')).toBeOnTheScreen();
  });
});
