import { StyleSheet } from 'react-native';

import { RIDER_STATUSES } from '@/constants/riderStatuses';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useReturnToTrack } from '@/hooks/useReturnToTrack';
import { selectOwnLiveSession } from '@/store/trackingSelectors';

import { Banner } from '../common/Banner';

/** On other screens than Track: a rider must not believe that an unsent call has arrived. */
export function UnsentStatusBanner() {
  const returnToTrack = useReturnToTrack();
  const liveSession = useAppSelector(selectOwnLiveSession);
  if (liveSession?.statusDelivery !== 'pending' || liveSession.riderStatus === 'ok') return null;

  const { label, icon, color } = RIDER_STATUSES[liveSession.riderStatus];
  return (
    <Banner
      tone={color}
      icon={icon}
      title={label}
      message="not sent yet. Keep Gustline open."
      action={{ label: 'View', onPress: returnToTrack }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
