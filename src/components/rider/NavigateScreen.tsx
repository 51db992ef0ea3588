import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { AccountGate } from '@/components/live/AccountGate';
import { AssistanceBanner } from '@/components/live/AssistanceBanner';
import { useOwnPositionRemedy } from '@/components/live/OwnPositionBanner';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOwnFix } from '@/hooks/useOwnFix';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useWatchedRider } from '@/hooks/useWatchedRider';
import { isOffline, MAX_ONLINE_AGE_S, type Rider } from '@/lib/riders/rider';
import { formatCompactValue, formatLastSeen, joinDetails } from '@/lib/riders/riderText';
import { formatDecimalCoordinate, formatDegreeMinuteLabel } from '@/utils/coordinateFormat';
import { formatAge } from '@/utils/duration';
import type { Fix } from '@/utils/trackPoint';

import { BarButton, ButtonBar } from './ButtonBar';
import { Guidance } from './Guidance';
import { MissingRiderView } from './MissingRiderView';
import { createRescueParameters } from './rescueParameters';
import { RiderOfflineBanner } from './RiderOfflineBanner';

const TITLE = 'Navigate';
const MAX_USEFUL_ACCURACY_M = 100;

export function NavigateScreen({ userId }: { userId: string }) {
  return (
    <AccountGate title={TITLE}>
      <Navigation userId={userId} />
    </AccountGate>
  );
}

function Navigation({ userId }: { userId: string }) {
  const router = useRouter();
  const showToast = useToast();
  const { device, runDetached } = useServices();
  const query = useWatchedRider(userId);
  const rider = query.watched?.rider;

  if (!rider) {
    return (
      <Screen title={TITLE} actions={<RescueButton variant="plain" />}>
        <MissingRiderView {...query} />
      </Screen>
    );
  }

  const copyPosition = async () => {
    await device.sharing.copyText(formatDecimalCoordinate(rider));
    showToast(`Position of ${rider.displayName} copied`);
  };

  return (
    <Screen title={TITLE}>
      <RefreshFailureBanner error={query.error} onRetry={query.refetch} />
      <Target rider={rider} hasLeft={!query.watched?.isAvailable} />
      <ButtonBar>
        <BarButton
          label="Copy position"
          icon="copy-outline"
          variant="secondary"
          onPress={() => runDetached(copyPosition())}
        />
        <BarButton
          label="Rescue"
          icon="help-buoy-outline"
          variant="danger"
          onPress={() =>
            router.navigate({ pathname: '/rescue', params: createRescueParameters(rider) })
          }
        />
      </ButtonBar>
    </Screen>
  );
}

function Target({ rider, hasLeft }: { rider: Rider; hasLeft: boolean }) {
  const ownFix = useOwnFix();
  const nowMs = useCurrentTime();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <AssistanceBanner rider={rider} />
      {(hasLeft || isOffline(rider, nowMs)) && <RiderOfflineBanner />}
      {ownFix && <OwnFixWarning fix={ownFix} nowMs={nowMs} />}
      <View style={styles.target}>
        <View>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.text}>
            {rider.displayName}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {joinDetails([
              formatLastSeen(rider, nowMs),
              rider.batteryPct !== null && `battery ${rider.batteryPct} %`,
            ])}
          </AppText>
        </View>
        {ownFix ? (
          <Guidance rider={rider} ownFix={ownFix} nowMs={nowMs} />
        ) : (
          <CoordinatesOnly rider={rider} />
        )}
      </View>
    </ScrollView>
  );
}

/** The distance and the arrow are only as good as the viewer's own fix. */
function OwnFixWarning({ fix, nowMs }: { fix: Fix; nowMs: number }) {
  const preferences = useUnitPreferences();
  const ageS = (nowMs - fix.timestampMs) / 1000;
  if (ageS > MAX_ONLINE_AGE_S) {
    return (
      <Banner icon="locate-outline" message={`Your own position is ${formatAge(ageS)} old.`} />
    );
  }
  if ((fix.accuracyM ?? 0) <= MAX_USEFUL_ACCURACY_M) return null;
  const accuracy = formatCompactValue('range', fix.accuracyM, preferences);
  return <Banner icon="locate-outline" message={`Your own position can be off by ${accuracy}.`} />;
}

/** Without the viewer's position there is no direction, but the rider's coordinates still help. */
function CoordinatesOnly({ rider }: { rider: Rider }) {
  const { message, action } = useOwnPositionRemedy('see the direction and the distance');
  return (
    <>
      <Card>
        <AppText variant="numeralMedium" style={styles.text}>
          {formatDecimalCoordinate(rider)}
        </AppText>
        <AppText variant="numeralTiny" color="secondaryText" style={styles.text}>
          {formatDegreeMinuteLabel(rider)}
        </AppText>
      </Card>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button icon="locate-outline" {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  target: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  text: { textAlign: 'center' },
});
