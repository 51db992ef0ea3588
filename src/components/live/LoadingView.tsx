import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The loading state of a screen that has no rows to outline. */
export function LoadingView({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.view}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
