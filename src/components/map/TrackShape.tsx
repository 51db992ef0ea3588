import { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { themes } from '@/constants/theme';
import type { TrackLine } from '@/lib/analysis/trackLines';
import { buildTrackShapePaths } from '@/lib/analysis/trackShapePaths';

interface TrackShapeProps {
  /** From `buildTrackLines`; for bare coordinates, `buildThumbnailLines` or `buildArtworkLines`. */
  lines: readonly TrackLine[];
  width: number;
  height: number;
  strokeWidth?: number;
  padding?: number;
  /** Draws a dark outline, for a light or photographic background. */
  hasOutline?: boolean;
}

const { trackOutline, secondaryText } = themes.dark.colors;

/** A track without a map, scaled to fit. */
export function TrackShape({
  lines,
  width,
  height,
  strokeWidth = 2,
  padding = 6,
  hasOutline = false,
}: TrackShapeProps) {
  const paths = useMemo(
    () => buildTrackShapePaths(lines, { width, height, padding }),
    [lines, width, height, padding],
  );

  return (
    <Svg width={width} height={height}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {hasOutline && (
          <Path
            d={paths.map(({ color, path }) => (color ? path : '')).join('')}
            stroke={trackOutline}
            strokeWidth={strokeWidth * 1.7}
          />
        )}
        {paths.map(({ color, path }) => (
          <Path
            key={color ?? 'gap'}
            d={path}
            stroke={color ?? secondaryText}
            strokeWidth={color ? strokeWidth : strokeWidth / 2}
            strokeDasharray={color ? undefined : [strokeWidth, strokeWidth * 2]}
          />
        ))}
      </G>
    </Svg>
  );
}
