import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { RIDER_STATUSES } from '@/constants/riderStatuses';
import { spacing, touchTargets } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/hooks/useUserId';
import {
  selectIsInterrupted,
  selectIsLive,
  selectRunningLiveSession,
  selectRunningRiderStatus,
} from '@/store/trackingSelectors';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';
import { useMapControlStyle } from '../map/useMapControlStyle';

interface LiveToggleProps {
  isOn: boolean;
  isBusy: boolean;
  onPress(): void;
}

/** Switching off needs no account or connection. */
export function LiveToggle({ isOn, isBusy, onPress }: LiveToggleProps) {
  const surfaceStyle = useMapControlStyle();
  const canGoLive = useAppSelector((state) => {
    const { account, isOnline } = state.services;
    const isAuthorized = account.user !== null && !account.isTokenRejected;
    const isReplaced = selectRunningLiveSession(state)?.isReplaced;
    return isAuthorized && isOnline && !isReplaced && !selectIsInterrupted(state);
  });
  return (
    <View style={surfaceStyle}>
      <Touchable
        role="switch"
        aria-label="Live"
        aria-checked={isOn}
        disabled={isBusy || (!isOn && !canGoLive)}
        onPress={() => onPress()}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          Live
        </AppText>
        <Toggle isOn={isOn} />
      </Touchable>
    </View>
  );
}

interface LiveActionsProps {
  /** Live was switched on before Start. */
  isArmed: boolean;
  onOpenRiderStatus(): void;
}

/** Below the toggle: why it is disabled, or what a live rider can do. */
export function LiveActions({ isArmed, onOpenRiderStatus }: LiveActionsProps) {
  const surfaceStyle = useMapControlStyle();
  const router = useRouter();
  const isGuest = useUserId() === null;
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const isLive = useAppSelector(selectIsLive);
  const riderStatus = useAppSelector(selectRunningRiderStatus);

  if (isGuest) {
    return (
      <Touchable onPress={() => router.push('/sign-in')} style={styles.pillButton}>
        <Pill
          icon="log-in-outline"
          color="accent"
          label="Sign in to go live"
          style={surfaceStyle}
        />
      </Touchable>
    );
  }
  if (isLive) {
    const { label, icon, color } = RIDER_STATUSES[riderStatus];
    return (
      <>
        <ShareLinkButton />
        <Touchable
          aria-label={`Your status: ${label}`}
          onPress={() => onOpenRiderStatus()}
          style={styles.pillButton}
        >
          <Pill icon={icon} color={color} label={label} style={[surfaceStyle, styles.statusPill]} />
        </Touchable>
      </>
    );
  }
  if (isArmed) {
    return (
      <>
        <ShareLinkButton />
        <Pill icon="radio-outline" color="accent" label="Goes live at Start" style={surfaceStyle} />
      </>
    );
  }
  return isOnline ? null : (
    <Pill icon="cloud-offline-outline" label="Live needs a connection" style={surfaceStyle} />
  );
}

function ShareLinkButton() {
  const surfaceStyle = useMapControlStyle();
  const { device, runDetached } = useServices();
  const followUrl = useAppSelector(({ services: { settings } }) =>
    settings.publicFollow ? settings.followUrl : null,
  );
  if (followUrl === null) return null;
  return (
    <View style={surfaceStyle}>
      <IconButton
        variant="plain"
        icon="share-outline"
        label="Share follow link"
        onPress={() =>
          runDetached(device.sharing.shareText(`Follow me live on Gustline: ${followUrl}`))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  pillButton: { minHeight: touchTargets.regular, flexShrink: 1, justifyContent: 'center' },
  statusPill: { minHeight: touchTargets.regular, paddingHorizontal: spacing.lg },
});
