import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface MetricGridProps {
  columnCount?: number;
  children: ReactNode;
}

/** Lays tiles out in equal columns. */
export function MetricGrid({ columnCount = 3, children }: MetricGridProps) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) =>
          tile && (
            <View style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
              {tile}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
});
