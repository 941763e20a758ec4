import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Galada_400Regular } from '@expo-google-fonts/galada';
import { MonaSans_400Regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_500Medium } from '@expo-google-fonts/mona-sans/500Medium';
import { MonaSans_600SemiBold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_700Bold } from '@expo-google-fonts/mona-sans/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/toast-host';
import { useServices } from '@/context/services-context';
import { StoresContext } from '@/context/stores-context';
import { useTheme } from '@/context/theme-context';
import { useEntitlementRefresh } from '@/features/billing';
import { createStores } from '@/store/stores';

const FONT_SOURCES = {
  ...MaterialCommunityIcons.font,
  Galada_400Regular,
  MonaSans_400Regular,
  MonaSans_500Medium,
  MonaSans_600SemiBold,
  MonaSans_700Bold,
};

void SplashScreen.preventAutoHideAsync();

function StoresProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    void stores.repairLibrary();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

function RootStack(): ReactNode {
  const { colors } = useTheme();
  useEntitlementRefresh();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="projects/[projectId]" options={{ gestureEnabled: false }} />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen
            name="guide"
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
        </Stack>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Holds the splash screen until the fonts are loaded, so that the error screen has them too. */
export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    isReady && (
      <StoresProvider>
        <RootStack />
      </StoresProvider>
    )
  );
}
