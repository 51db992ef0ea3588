import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MeasurementText } from '@/components/common/MeasurementText';
import { spacing } from '@/constants/theme';
import type { CompassReading } from '@/device/deviceServices';
import { useCompassReading } from '@/hooks/useCompassReading';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import {
  computeAltitudeDifferenceM,
  formatBearing,
  formatClockDirection,
  type Orientation,
  selectOrientation,
} from '@/lib/riders/navigation';
import type { Rider } from '@/lib/riders/rider';
import { formatCompactValue, joinDetails } from '@/lib/riders/riderText';
import { computeBearingDeg, computeDistanceM } from '@/utils/geodesy';
import type { Fix } from '@/utils/trackPoint';
import type { UnitPreferences } from '@/utils/units';

import { CompassDial } from './CompassDial';

// Nearer than this, GPS noise decides the bearing.
const ARRIVAL_DISTANCE_M = 10;
const MIN_DIAL_SIZE_PT = 150;
const MAX_DIAL_SIZE_PT = 300;
const SHORT_SCREEN_HEIGHT_PT = 700;

function describeAltitudeDifference(
  differenceM: number | null,
  preferences: UnitPreferences,
): string | null {
  if (differenceM === null) return null;
  if (differenceM === 0) return 'same altitude';
  const amount = formatCompactValue('altitude', Math.abs(differenceM), preferences);
  return `${amount} ${differenceM > 0 ? 'above' : 'below'} you`;
}

function describeOrientation(
  { source }: Orientation,
  reading: CompassReading | null,
): string | null {
  if (source === 'course') return 'No compass: up is the way you are moving.';
  if (source === 'north') return 'No compass: up is north until you move.';
  return reading?.needsCalibration ? 'Compass unsure: move your phone in a figure of eight.' : null;
}

interface GuidanceProps {
  rider: Rider;
  ownFix: Fix;
  nowMs: number;
}

/** The arrow, distance and altitude difference to a rider. The dial takes the height left over. */
export function Guidance({ rider, ownFix, nowMs }: GuidanceProps) {
  const preferences = useUnitPreferences();
  const reading = useCompassReading();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT_PT;
  const [dialSizePt, setDialSizePt] = useState(MIN_DIAL_SIZE_PT);

  const orientation = selectOrientation(reading, ownFix, nowMs);
  const orientationNote = describeOrientation(orientation, reading);
  const distanceM = computeDistanceM(ownFix, rider);
  const bearingDeg = distanceM < ARRIVAL_DISTANCE_M ? null : computeBearingDeg(ownFix, rider);
  const altitudeDifferenceM = computeAltitudeDifferenceM(ownFix.altM, rider.altM);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={
          bearingDeg === null
            ? 'You have arrived'
            : `Arrow at ${formatClockDirection(bearingDeg - orientation.headingDeg)}`
        }
        onLayout={({ nativeEvent: { layout } }) =>
          setDialSizePt(Math.floor(Math.min(layout.width, layout.height)))
        }
        style={styles.dialArea}
      >
        <View style={styles.dial}>
          <CompassDial
            sizePt={dialSizePt}
            headingDeg={orientation.headingDeg}
            bearingDeg={bearingDeg}
          />
        </View>
      </View>
      <View>
        <MeasurementText
          quantity="range"
          value={distanceM}
          variant={isShortScreen ? 'numeralDisplay' : 'numeralHero'}
          style={styles.text}
        />
        <AppText color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.text}>
          {joinDetails([
            bearingDeg === null ? 'You’re there' : `Bearing ${formatBearing(bearingDeg)}`,
            describeAltitudeDifference(altitudeDifferenceM, preferences),
          ])}
        </AppText>
        {orientationNote && (
          <AppText variant="caption" color="warning" style={[styles.text, styles.note]}>
            {orientationNote}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dialArea: { flex: 1, minHeight: MIN_DIAL_SIZE_PT, maxHeight: MAX_DIAL_SIZE_PT },
  dial: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
  note: { marginTop: spacing.xs },
});
