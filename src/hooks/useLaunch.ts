import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const FONTS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowCondensed_600SemiBold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts and the stored state; returns whether both are done. Throws if storage fails. */
export function useLaunch(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<unknown>(null);

  useEffect(() => {
    services.ensureRestored().then(() => {
      setIsRestored(true);
      services.runDetached(services.synchronize());
    }, setRestoreError);
  }, [services]);

  if (restoreError) throw restoreError;
  return isRestored && (areFontsLoaded || fontError !== null);
}
