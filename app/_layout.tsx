import { Stack } from 'expo-router';

import { AppShell } from '@/components/shell/AppShell';

export { CrashView as ErrorBoundary } from '@/components/shell/CrashView';

export const unstable_settings = { anchor: '(drawer)' };

export default function RootLayout() {
  return (
    <AppShell>
      {/* From iOS 26 a swipe anywhere goes back by default, also on a map, a chart or a photo. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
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
