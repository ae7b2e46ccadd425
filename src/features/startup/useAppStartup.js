import Feather from '@expo/vector-icons/Feather';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useVoiceDiscovery } from '@/features/readAloud/useVoiceDiscovery';
import { loadStores, persistedStores } from '@/features/storage/persistedStores';
import { useUnsavedToast } from '@/features/storage/useUnsavedToast';

const FONTS = {
  DMSans_400Regular,
  DMSans_700Bold,
  Sora_600SemiBold,
  Sora_700Bold,
  ...Feather.font,
};

SplashScreen.preventAutoHideAsync();

/** Loads fonts and stored records behind the splash screen. It waits for no network request. */
export function useAppStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  // After a font error the app opens in the system font, so that Help is still reachable.
  const isReady = areStoresLoaded && (areFontsLoaded || Boolean(fontError));

  useVoiceDiscovery();
  useUnsavedToast();

  useEffect(() => {
    loadStores(persistedStores).then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { isReady };
}
