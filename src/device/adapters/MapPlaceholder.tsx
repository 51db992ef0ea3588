import { StyleSheet, Text, View } from 'react-native';

import { spacing, textStyles } from '@/constants/theme';

import type { MapViewProps } from '../mapView';

/** Takes the map's place in a build without a Maps key, where mounting the map would crash. */
export function MapPlaceholder({ theme: { colors }, padding }: MapViewProps) {
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        {
          backgroundColor: colors.mapLand,
          paddingTop: padding?.top,
          paddingBottom: padding?.bottom,
        },
      ]}
    >
      <Text style={[textStyles.heading, { color: colors.text }]}>No map in this build</Text>
      <Text style={[textStyles.caption, styles.explanation, { color: colors.secondaryText }]}>
        It was made without a Google Maps key. Recording and live tracking still work.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
  explanation: { textAlign: 'center' },
});
