import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { Services } from '@/services/services';

import { ServicesContext } from './services-context';
import { ThemeContext } from './theme-context';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The contexts that sit above the router, so that its error boundary has them too. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </ServicesContext>
  );
}
