import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from 'react';

import { AppProviders } from '@/context/app-providers';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

/** Registers the root component. `Wrapper`, if given, is rendered around the whole app. */
export function startApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  function App(): ReactNode {
    return (
      <Wrapper>
        <AppProviders services={services}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      </Wrapper>
    );
  }
  registerRootComponent(App);
}
