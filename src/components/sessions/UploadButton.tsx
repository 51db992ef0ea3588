import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';
import { computeUploadProgressPct } from '@/lib/photos/localPhoto';
import type { LocalSession } from '@/lib/sessions/localSession';
import { useListSessionPhotosQuery } from '@/store/sessionApi';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

/** Upload or Retry. While there is nothing to press, it shows the upload's progress instead. */
export function UploadButton({ session, onPress }: { session: LocalSession; onPress(): void }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const { data: photos = [] } = useListSessionPhotosQuery(session.id);

  if (session.status === 'uploaded') {
    return (
      <View style={styles.status}>
        <Icon name="cloud-done-outline" size={20} color="accent" />
        <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.15}>
          Uploaded
        </AppText>
      </View>
    );
  }
  if (session.status === 'uploading') {
    const progressPct = computeUploadProgressPct(photos);
    const label = isOnline ? 'Uploading' : 'Waiting';
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={progressPct}
        style={styles.status}
      >
        <View style={[styles.progress, { width: `${progressPct}%` }]} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.15} style={styles.progressLabel}>
          {progressPct > 0 ? `${label} ${progressPct}\u00a0%` : `${label}…`}
        </AppText>
      </View>
    );
  }
  const hasFailed = session.status === 'failed';
  const icon = hasFailed ? 'refresh' : 'cloud-upload-outline';
  return (
    <Button
      label={hasFailed ? 'Retry' : 'Upload'}
      icon={isNarrow ? undefined : icon}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, paddingHorizontal: spacing.xs },
  status: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  progressLabel: { flexShrink: 1, marginHorizontal: spacing.md, textAlign: 'center' },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.accentTint,
  },
}));
