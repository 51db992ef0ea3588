import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from '../common/Button';
import { StateView } from '../common/StateView';

/** Replaces the screens after a render error. The recorder runs outside React and carries on. */
export function CrashView({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices().device;

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <View style={useStyles().screen}>
      {/* Outside AppShell the theme is always dark. */}
      <StatusBar style="light" />
      <StateView
        icon="alert-circle-outline"
        iconColor="danger"
        title="Something went wrong"
        message="Your sessions are safe on this phone."
      >
        <Button label="Try again" icon="refresh" onPress={() => void retry()} />
      </StateView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
