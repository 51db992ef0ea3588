import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { buildArtworkLines } from '@/lib/analysis/trackLines';
import { offsetCoordinate } from '@/utils/geodesy';

import { TrackShape } from '../map/TrackShape';

const SAMPLE_COUNT = 720;
const RUN_COUNT = 9;
/** Below this height the lines merge, so nothing is drawn. */
const MIN_HEIGHT_PT = 96;

/** Runs back and forth across the wind, fastest in the middle, with a gybe at each end. */
const ARTWORK_LINES = buildArtworkLines(
  Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const progress = index / SAMPLE_COUNT;
    const phase = progress * RUN_COUNT * 2 * Math.PI;
    const reachM = 240 + 130 * Math.sin(progress * Math.PI) + 60 * Math.sin(phase * 0.37);
    const eastM = reachM * Math.sin(phase) + 110 * progress;
    const northM = 330 * progress + 30 * Math.sin(2 * phase) + eastM * 0.2 * Math.cos(phase * 0.13);
    return offsetCoordinate({ lat: 0, lon: 0 }, eastM, northM);
  }),
);

/** The drawing above the sign-in form. It takes the height that the form leaves. */
export function TrackArtwork() {
  const theme = useTheme();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && size.height >= MIN_HEIGHT_PT && (
        <View style={StyleSheet.absoluteFill}>
          <TrackShape
            lines={ARTWORK_LINES}
            width={size.width}
            height={size.height}
            hasOutline={theme.name === 'daylight'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, maxHeight: 260 } });
