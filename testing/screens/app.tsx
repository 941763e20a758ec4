import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/context/app-providers';
import { createFakeServices } from '@/dev/fake-services';

import { runAction } from './clock';

/** Called for each React commit anywhere in the app. */
export const onCommit = jest.fn();

// A warning, such as an update outside `act`, fails the test that caused it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  jest.useRealTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Renders the app's real routes on `services`, under fake timers, and returns `services`. */
export async function launchApp(services = createFakeServices(), initialUrl = '/') {
  function Providers({ children }) {
    return (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    );
  }

  renderRouter('./app', { initialUrl, wrapper: Providers });
  await runAction(() => {});
  return services;
}

/** Drops all state that is not in `services`, as a kill does, and launches again. */
export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

export function navigateTo(href) {
  return runAction(() => router.navigate(href));
}

/** For an `action` whose render error is expected: React logs each one that a boundary catches. */
export async function suppressErrorLog(action) {
  await console.error.withImplementation(() => {}, action);
  console.error.mockClear();
}
