import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, SportIcon } from '@/components/common/Icon';
import { type ColorRole, radii, spacing, type Theme, touchTargets } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { RiderCluster } from '@/lib/riders/clustering';
import {
  computeAgeS,
  getAssistanceStatus,
  isFriend,
  isOffline,
  type Rider,
} from '@/lib/riders/rider';
import { ASSISTANCE_LABELS, formatCompactValue, joinDetails } from '@/lib/riders/riderText';
import { formatAge } from '@/utils/duration';
import type { UnitPreferences } from '@/utils/units';

import { ASSISTANCE_STYLES } from './AssistanceBanner';
import { BatteryLevel } from './BatteryLevel';

export interface MarkerContext {
  theme: Theme;
  preferences: UnitPreferences;
  ownUserId: string | null;
  nowMs: number;
}

const Z_INDEX = { offline: 4, online: 5, cluster: 6, needs_pickup: 20, needs_help: 21 };

/** All that a marker shows. Its JSON is the key that tells the map when to redraw. */
interface RiderLabelProps extends Pick<Rider, 'sport' | 'batteryPct'> {
  name: string;
  reading: string;
  status: ReturnType<typeof getAssistanceStatus>;
  isDimmed: boolean;
  isHighlighted: boolean;
}

export function createRiderMarker(
  rider: Rider,
  { theme, preferences, ownUserId, nowMs }: MarkerContext,
  onPress: () => void,
): MapMarker {
  const status = getAssistanceStatus(rider);
  const isDimmed = isOffline(rider, nowMs);
  const label: RiderLabelProps = {
    name: rider.userId === ownUserId ? 'You' : rider.displayName,
    reading: isDimmed
      ? `${formatAge(computeAgeS(rider, nowMs))} ago`
      : formatCompactValue('speed', rider.speedMs, preferences),
    sport: rider.sport,
    batteryPct: rider.batteryPct,
    status,
    isDimmed,
    isHighlighted: isFriend(rider) && !isDimmed,
  };
  return {
    id: rider.userId,
    coordinate: { lat: rider.lat, lon: rider.lon },
    content: <RiderLabel {...label} />,
    contentKey: JSON.stringify([label, theme.name]),
    anchor: { x: 0.5, y: 1 },
    zIndex: Z_INDEX[status ?? (isDimmed ? 'offline' : 'online')],
    accessibilityLabel: joinDetails(
      [
        label.name,
        status && ASSISTANCE_LABELS[status],
        label.reading,
        rider.batteryPct !== null && `battery ${rider.batteryPct} %`,
      ],
      ', ',
    ),
    onPress,
  };
}

export function createClusterMarker(
  { id, lat, lon, riders }: RiderCluster,
  { theme, nowMs }: MarkerContext,
  onPress: () => void,
): MapMarker {
  const isDimmed = riders.every((rider) => isOffline(rider, nowMs));
  return {
    id,
    coordinate: { lat, lon },
    content: <ClusterLabel riderCount={riders.length} isDimmed={isDimmed} />,
    contentKey: JSON.stringify([riders.length, isDimmed, theme.name]),
    zIndex: Z_INDEX.cluster,
    accessibilityLabel: `Group of ${riders.length} riders`,
    onPress,
  };
}

function RiderLabel({
  name,
  reading,
  sport,
  batteryPct,
  status,
  isDimmed,
  isHighlighted,
}: RiderLabelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const alert = status && ASSISTANCE_STYLES[status];
  const textColor: ColorRole = alert?.onFill ?? (isDimmed ? 'secondaryText' : 'text');
  const iconColor: ColorRole = isDimmed ? 'secondaryText' : 'accent';
  const outlineColor = colors[alert?.fill ?? 'border'];
  // Clustering assumes the marker's size, so its text does not scale.
  const textProps = { color: textColor, numberOfLines: 1, allowFontScaling: false };

  return (
    <View style={styles.marker}>
      <View
        style={[
          styles.pill,
          { backgroundColor: colors[alert?.fill ?? 'card'], borderColor: outlineColor },
        ]}
      >
        {alert ? (
          <View style={styles.badge}>
            <Icon name={alert.icon} size={26} color={textColor} />
          </View>
        ) : (
          <View style={[styles.badge, styles.disc, isHighlighted && styles.highlightedDisc]}>
            <SportIcon sport={sport} size={19} color={isHighlighted ? 'onAccent' : iconColor} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="captionStrong" {...textProps}>
            {name}
          </AppText>
          {status && (
            <AppText variant="label" {...textProps}>
              {ASSISTANCE_LABELS[status]}
            </AppText>
          )}
          <View style={styles.readings}>
            <AppText variant="numeralTiny" {...textProps}>
              {reading}
            </AppText>
            <BatteryLevel levelPct={batteryPct} color={alert?.onFill} />
          </View>
        </View>
      </View>
      <View style={[styles.pointer, { borderTopColor: colors[alert?.fill ?? iconColor] }]} />
    </View>
  );
}

function ClusterLabel({ riderCount, isDimmed }: { riderCount: number; isDimmed: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.cluster, isDimmed && styles.dimmedCluster]}>
      <AppText
        variant="numeralTiny"
        color={isDimmed ? 'secondaryText' : 'text'}
        allowFontScaling={false}
      >
        {riderCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center' },
  pill: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  badge: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  disc: {
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  highlightedDisc: { backgroundColor: colors.accent },
  text: { maxWidth: 132 },
  readings: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pointer: {
    borderTopWidth: 6,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  cluster: {
    width: touchTargets.regular,
    height: touchTargets.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  dimmedCluster: { borderColor: colors.secondaryText },
}));
