import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useReturnToTrack } from '@/hooks/useReturnToTrack';
import { selectOwnLiveSession } from '@/store/trackingSelectors';

import { RiderStatusBanner } from './RiderStatusBanner';

/** On other screens than Track: a rider must not believe that an unsent call has arrived. */
export function UnsentStatusBanner() {
  const returnToTrack = useReturnToTrack();
  const isPending = useAppSelector(
    (state) => selectOwnLiveSession(state)?.statusDelivery === 'pending',
  );
  if (!isPending) return null;
  return (
    <RiderStatusBanner action={{ label: 'View', onPress: returnToTrack }} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
