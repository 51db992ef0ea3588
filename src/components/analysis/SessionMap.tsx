import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing, type Theme } from '@/constants/theme';
import type { MapMarker, MapPolyline } from '@/device/mapView';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { TimeRange } from '@/lib/analysis/chartSeries';
import type { TrackDrawing } from '@/lib/analysis/sessionAnalysis';
import { toMapPolylines, TRACK_WIDTH_PT, TRACK_Z_INDEX } from '@/lib/analysis/trackPolylines';
import { fitRegion, type Coordinate } from '@/utils/geodesy';

import { AppMap } from '../map/AppMap';
import { createEndpointMarker, createPositionMarker } from '../map/mapMarkers';
import { TrackLegend } from '../map/TrackLegend';

interface SessionMapProps {
  drawing: TrackDrawing;
  highlight?: TimeRange;
  cursor?: Coordinate | null;
  extraMarkers?: readonly MapMarker[];
  /** Shown in the bottom right corner. */
  action?: ReactNode;
}

/** Two hexadecimal digits of opacity, appended to a colour. */
const DIMMED_ALPHA = '40';
/** Lifts the track, and Google's logo, which must stay visible, above the legend. */
const MAP_PADDING = { top: 0, bottom: 34 };

function addHighlight(
  track: MapPolyline[],
  coordinates: Coordinate[],
  { colors }: Theme,
): MapPolyline[] {
  return [
    ...track.map((polyline) => ({ ...polyline, color: polyline.color + DIMMED_ALPHA })),
    {
      id: 'highlight',
      coordinates,
      color: colors.text,
      widthPt: TRACK_WIDTH_PT + 1,
      zIndex: TRACK_Z_INDEX + 1,
    },
  ];
}

/** A finished track with its legend and its start and end marks. It fills its parent. */
export function SessionMap({
  drawing,
  highlight,
  cursor,
  extraMarkers = [],
  action,
}: SessionMapProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { lines, path } = drawing;

  const highlightedPath = useMemo(
    () =>
      highlight &&
      path.filter(
        ({ timestampMs }) => timestampMs >= highlight.startMs && timestampMs <= highlight.endMs,
      ),
    [highlight, path],
  );
  const region = useMemo(
    () => (highlightedPath ? fitRegion(highlightedPath) : drawing.region),
    [highlightedPath, drawing],
  );
  const polylines = useMemo(() => {
    const track = toMapPolylines(lines, theme);
    return highlightedPath ? addHighlight(track, highlightedPath, theme) : track;
  }, [lines, theme, highlightedPath]);

  const [start] = path;
  const end = path.at(-1);
  const markers = [...extraMarkers];
  if (start && end)
    markers.push(
      createEndpointMarker('start', start, theme),
      createEndpointMarker('end', end, theme),
    );
  if (cursor) {
    markers.push(
      createPositionMarker(cursor, theme, {
        id: 'cursor',
        color: theme.colors.ownPosition,
        accessibilityLabel: 'Selected moment',
      }),
    );
  }

  return (
    <View style={styles.root}>
      <AppMap region={region} padding={MAP_PADDING} polylines={polylines} markers={markers} />
      <View style={styles.overlay}>
        <TrackLegend scale={drawing.colorScale} />
        {action}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
  overlay: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
