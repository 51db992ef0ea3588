import type { Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { METRICS } from '@/constants/metrics';
import { spacing, themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import {
  formatSessionMetric,
  getSessionValues,
  listHeadlineMetrics,
} from '@/lib/analysis/sessionMetrics';
import type { TrackLine } from '@/lib/analysis/trackLines';
import { formatSessionByline } from '@/lib/export/sessionSharing';
import type { LocalSession } from '@/lib/sessions/localSession';

import { AppText } from '../common/AppText';
import { SportIcon } from '../common/Icon';
import { TrackShape } from '../map/TrackShape';

interface ShareCardProps {
  ref: Ref<View>;
  session: LocalSession;
  lines: readonly TrackLine[];
  photoUri: string | null;
  onPhotoLoad(): void;
  onPhotoError(): void;
}

// 4:5, the tallest format of social feeds, at the width that the smallest phone's sheet offers.
const WIDTH_PT = 288;
const HEIGHT_PT = 360;
const TRACK_HEIGHT_PT = 184;
const { colors } = themes.dark;

/** Opacity of the dark layer by height: it keeps the text readable over a bright photo. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.25, opacity: 0.2 },
  { offset: 0.5, opacity: 0.2 },
  { offset: 0.72, opacity: 0.8 },
  { offset: 1, opacity: 0.95 },
];

/**
 * The shared image: track shape, three values and date, with no map or coordinates.
 * It is always dark and ignores the text size setting, because it is a fixed-size picture.
 */
export function ShareCard({
  ref,
  session,
  lines,
  photoUri,
  onPhotoLoad,
  onPhotoError,
}: ShareCardProps) {
  const preferences = useUnitPreferences();
  const values = getSessionValues(session);
  return (
    <ThemeContext value={themes.dark}>
      <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
        {photoUri && (
          <Image
            key={photoUri}
            testID="share-card-photo"
            source={{ uri: photoUri }}
            resizeMethod="resize"
            fadeDuration={0}
            onLoad={onPhotoLoad}
            onError={onPhotoError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={StyleSheet.absoluteFill}>
          <Svg width={WIDTH_PT} height={HEIGHT_PT}>
            <Defs>
              <LinearGradient id="share-card-scrim" x1={0} y1={0} x2={0} y2={1}>
                {SCRIM_STOPS.map(({ offset, opacity }) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={colors.canvas}
                    stopOpacity={opacity}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width={WIDTH_PT} height={HEIGHT_PT} fill="url(#share-card-scrim)" />
          </Svg>
        </View>
        <View style={styles.row}>
          <AppText variant="numeralSmall" allowFontScaling={false}>
            Gustline
          </AppText>
          <SportIcon sport={session.sport} size={24} color="accent" />
        </View>
        <View>
          <TrackShape
            lines={lines}
            width={WIDTH_PT - 2 * spacing.lg}
            height={TRACK_HEIGHT_PT}
            strokeWidth={1.75}
            hasOutline={photoUri !== null}
          />
        </View>
        <View>
          <AppText variant="heading" numberOfLines={1} allowFontScaling={false}>
            {session.title}
          </AppText>
          <AppText variant="unit" color="secondaryText" allowFontScaling={false}>
            {formatSessionByline(session)}
          </AppText>
        </View>
        <View style={styles.row}>
          {listHeadlineMetrics(session.sport, values).map((metric) => {
            const { value, unit } = formatSessionMetric(metric, values, preferences);
            return (
              <View key={metric}>
                <AppText variant="numeralSmall" allowFontScaling={false}>
                  {value}
                  <AppText variant="unit" color="secondaryText" allowFontScaling={false}>
                    {unit && ` ${unit}`}
                  </AppText>
                </AppText>
                <AppText variant="label" color="secondaryText" allowFontScaling={false}>
                  {METRICS[metric].label}
                </AppText>
              </View>
            );
          })}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    width: WIDTH_PT,
    height: HEIGHT_PT,
    justifyContent: 'space-between',
    padding: spacing.lg,
    backgroundColor: colors.mapWater,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
