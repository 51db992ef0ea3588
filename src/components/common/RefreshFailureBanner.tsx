import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { isConnectionFailure } from '@/utils/errorMessages';

import { Banner } from './Banner';

/** Shown above data that is still on screen after its refresh failed. */
export function RefreshFailureBanner({ error, onRetry }: { error: unknown; onRetry(): void }) {
  if (!error) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isConnectionFailure(error) ? 'No connection' : 'Couldn’t refresh'}
      message="showing the last update"
      action={{ label: 'Retry', onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
