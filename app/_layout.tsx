import { Stack } from 'expo-router';

import { AppShell } from '@/components/shell/AppShell';

export { CrashView as ErrorBoundary } from '@/components/shell/CrashView';

export const unstable_settings = { anchor: '(drawer)' };

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen
          name="rescue"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack>
    </AppShell>
  );
}
