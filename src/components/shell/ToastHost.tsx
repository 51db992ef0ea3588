import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT_PT, spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { hideToast } from '@/store/toastSlice';

import { Banner } from '../common/Banner';

const TOAST_DURATION_MS = 5000;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { clock } = useServices().device;
  const toast = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.schedule(() => dispatch(hideToast()), TOAST_DURATION_MS);
  }, [clock, dispatch, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT_PT }]}>
      <Banner tone={toast.tone} title={toast.message} style={styles.toast} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
}));
