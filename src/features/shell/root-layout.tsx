import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { followCrashReportSetting } from '@/features/crash/crash-reports';
import { tidyFootage } from '@/features/export/housekeeping';
import { petCollection } from '@/features/pets/store';
import { useEntitlement } from '@/features/premium/use-entitlement';
import { useSettings, useSettingsLoaded } from '@/features/settings/store';
import { VideoEngineHost } from '@/media';
import { INTERFACE_FONTS } from '@/ui/fonts';
import { useColors, useIsDark } from '@/ui/theme';

import { Providers } from './providers';
import { useInterfaceLanguage } from './use-interface-language';

void SplashScreen.preventAutoHideAsync();
followCrashReportSetting();

export function RootLayout(): ReactNode {
  const ready = useReady();
  const accepted = useSettings((settings) => settings.disclaimerAccepted);
  const theme = useIsDark() ? DarkTheme : DefaultTheme;
  const { ground } = useColors();

  useEffect(() => void tidyFootage(), []);
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  useEffect(() => (ready ? SplashScreen.hide() : undefined), [ready]);
  if (!ready) return null;

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: ground } }}>
      <Providers>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={accepted}>
            <Stack.Screen name="(app)" />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Protected guard={!accepted}>
            <Stack.Screen name="disclaimer" />
          </Stack.Protected>
        </Stack>
        <VideoEngineHost />
      </Providers>
    </ThemeProvider>
  );
}

/** No screen shows, and so nothing can be written, before what is stored has been read. */
function useReady(): boolean {
  const [fontsLoaded, fontError] = useFonts(INTERFACE_FONTS);
  const languageLoaded = useInterfaceLanguage(useSettingsLoaded());
  const petsLoaded = petCollection.useStore((pets) => pets.loaded);
  const entitlementLoaded = useEntitlement();
  return (fontsLoaded || fontError !== null) && languageLoaded && petsLoaded && entitlementLoaded;
}
