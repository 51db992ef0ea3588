import { View } from 'react-native';

import type { LiveSort } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Icon, SportIcon } from '@/components/common/Icon';
import { MeasurementText } from '@/components/common/MeasurementText';
import { Touchable } from '@/components/common/Touchable';
import { SPORTS } from '@/constants/sports';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useUserId } from '@/hooks/useUserId';
import { getAssistanceStatus, isOffline, omitStaleValues, type Rider } from '@/lib/riders/rider';
import { getSortValue, LIVE_SORTS } from '@/lib/riders/riderOrder';
import {
  ASSISTANCE_LABELS,
  formatCompactValue,
  formatDistanceAway,
  formatLastSeen,
  joinDetails,
} from '@/lib/riders/riderText';
import type { Coordinate } from '@/utils/geodesy';
import { formatMeasurement, joinMeasurement, type UnitPreferences } from '@/utils/units';

import { ASSISTANCE_STYLES } from './AssistanceBanner';
import { BatteryLevel } from './BatteryLevel';
import { RowAvatar } from './RowAvatar';

/** Beside a value or a button, larger text would break a name within its words. */
export const MAX_ROW_FONT_SCALE = 1.5;

interface RiderRowProps {
  rider: Rider;
  /** Selects the large value. */
  sort: LiveSort;
  ownPosition: Coordinate | null;
  nowMs: number;
  onPress(rider: Rider): void;
}

/** Two values that suit the sport, other than the one that the row shows large. */
function describeActivity(rider: Rider, sort: LiveSort, preferences: UnitPreferences): string[] {
  const { altM, climbMs, speedMs, maxSpeedMs, distanceM } = rider;
  const candidates: [LiveSort, number | null][] =
    SPORTS[rider.sport].terrain === 'air'
      ? [
          ['altitude', altM],
          ['climb', climbMs],
          ['speed', speedMs],
        ]
      : [
          ['speed', speedMs],
          ['max_speed', maxSpeedMs],
          ['session_distance', distanceM],
        ];
  return candidates
    .filter(([candidate, value]) => candidate !== sort && value !== null)
    .slice(0, 2)
    .map(([candidate, value]) => {
      const text = formatCompactValue(LIVE_SORTS[candidate].quantity, value, preferences);
      return candidate === 'max_speed' ? `max ${text}` : text;
    });
}

export function RiderRow({ rider, sort, ownPosition, nowMs, onPress }: RiderRowProps) {
  const styles = useStyles();
  const preferences = useUnitPreferences();
  const isOwn = useUserId() === rider.userId;
  const isRiderOffline = isOffline(rider, nowMs);
  const status = getAssistanceStatus(rider);

  const name = isOwn ? 'You' : rider.displayName;
  const activeColor = isOwn ? 'accent' : 'text';
  const color = isRiderOffline && !status ? 'secondaryText' : activeColor;
  const { quantity } = LIVE_SORTS[sort];
  const value = getSortValue(omitStaleValues(rider, nowMs), sort, ownPosition);
  const distanceAway =
    !isOwn && sort !== 'proximity' && formatDistanceAway(ownPosition, rider, preferences);
  const details = isRiderOffline
    ? [formatLastSeen(rider, nowMs), distanceAway]
    : [distanceAway, ...describeActivity(rider, sort, preferences)].filter(Boolean).slice(0, 2);

  const spokenParts = [
    name,
    status && ASSISTANCE_LABELS[status],
    value !== null && joinMeasurement(formatMeasurement(quantity, value, preferences)),
    SPORTS[rider.sport].label,
    ...details,
    rider.batteryPct !== null && `battery ${rider.batteryPct} %`,
  ];

  return (
    <Touchable
      aria-label={joinDetails(spokenParts, ', ')}
      onPress={() => onPress(rider)}
      style={styles.row}
    >
      <RowAvatar name={rider.displayName} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText
            variant="bodyStrong"
            color={color}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={styles.shrinking}
          >
            {name}
          </AppText>
          <BatteryLevel levelPct={rider.batteryPct} />
        </View>
        {status && (
          <View style={styles.line}>
            <Icon
              name={ASSISTANCE_STYLES[status].icon}
              size={15}
              color={ASSISTANCE_STYLES[status].text}
            />
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
              color={ASSISTANCE_STYLES[status].text}
            >
              {ASSISTANCE_LABELS[status]}
            </AppText>
          </View>
        )}
        <View style={styles.line}>
          <SportIcon sport={rider.sport} size={15} color="secondaryText" />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            color="secondaryText"
            style={styles.shrinking}
          >
            {joinDetails(details)}
          </AppText>
        </View>
      </View>
      <MeasurementText quantity={quantity} value={value} color={color} style={styles.value} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrinking: { flexShrink: 1 },
  value: { flexShrink: 0 },
}));
