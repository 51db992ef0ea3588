import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { spacing } from '@/constants/theme';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';

/** Says why the viewer's position is missing and offers the remedy. `purpose` follows "to". */
export function useOwnPositionRemedy(purpose: string) {
  const { runDetached } = useServices();
  const { problem, requestPermission, openSettings } = useLocationAccess();
  const settingsAction = { label: 'Settings', onPress: openSettings };

  switch (problem) {
    case 'undetermined':
      return {
        message: `Allow location to ${purpose}. This doesn’t show you to other riders.`,
        action: { label: 'Allow', onPress: () => runDetached(requestPermission()) },
      };
    case 'denied':
      return { message: `Allow location in Settings to ${purpose}.`, action: settingsAction };
    case 'servicesOff':
      return { message: `Switch on location services to ${purpose}.`, action: settingsAction };
    default:
      return { message: 'Finding your position…', action: undefined };
  }
}

export function OwnPositionBanner({ purpose }: { purpose: string }) {
  const remedy = useOwnPositionRemedy(purpose);
  return <Banner tone="info" icon="locate-outline" {...remedy} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
