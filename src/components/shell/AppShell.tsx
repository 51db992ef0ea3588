import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { themes, type Theme } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLaunch } from '@/hooks/useLaunch';
import { ThemeContext } from '@/hooks/useTheme';

import { AdoptSessionsSheet } from '../sessions/AdoptSessionsSheet';
import { BatteryWatcher } from '../track/BatteryWatcher';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

function useSelectedTheme(): Theme {
  const systemScheme = useColorScheme();
  const setting = useAppSelector((state) => state.services.settings.theme);
  if (setting !== 'system') return themes[setting];
  return systemScheme === 'light' ? themes.daylight : themes.dark;
}

function createNavigationTheme({ name, colors }: Theme) {
  const base = name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.canvas, card: colors.card } };
}

/** Holds the splash until the stored state is loaded, then provides the theme and the toast. */
export function AppShell({ children }: { children: ReactNode }) {
  const isLaunched = useLaunch();
  const theme = useSelectedTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  if (!isLaunched) return null;
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <GestureHandlerRootView style={styles.root}>
          <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
          {children}
          <AdoptSessionsSheet />
          <BatteryWatcher />
          <ToastHost />
        </GestureHandlerRootView>
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
