import { View, type DimensionValue } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A block that stands where content is loading. */
export function Skeleton({ width = '100%', height, radius = radii.sm }: SkeletonProps) {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }]} />;
}

/** The loading state of a list of riders or scores. */
export function SkeletonList({ rowCount = 7 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={40} height={40} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="75%" height={10} />
          </View>
          <Skeleton width={64} height={24} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.raised },
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
