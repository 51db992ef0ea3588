import { ActivityIndicator, ScrollView } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { isConnectionFailure } from '@/utils/errorMessages';

import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon, type IconName } from '../common/Icon';

interface TrackPlaceholderProps {
  /** The track has loaded and has no points. */
  isEmpty: boolean;
  error: unknown;
  onRetry(): void;
}

const NOTICES = {
  empty: {
    icon: 'locate-outline',
    title: 'No track',
    message: 'No accurate GPS position arrived during this session.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    message: 'This track isn’t on this phone yet.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t load the track',
    message: 'Your session is safe.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

/** The notice and its button must fit the map's fixed height. */
const MAX_FONT_SCALE = 1.3;

function selectNotice(isEmpty: boolean, error: unknown) {
  if (isEmpty) return NOTICES.empty;
  if (!error) return null;
  return isConnectionFailure(error) ? NOTICES.offline : NOTICES.failed;
}

/** Takes the map's place while there is no track to draw. */
export function TrackPlaceholder({ isEmpty, error, onRetry }: TrackPlaceholderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasIcon = !useIsNarrowWindow();
  const notice = selectNotice(isEmpty, error);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.root}
      contentContainerStyle={styles.content}
    >
      {notice ? (
        <>
          {hasIcon && (
            <Icon name={notice.icon} size={28} color={isEmpty ? 'secondaryText' : 'warning'} />
          )}
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {notice.title}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.message}
          >
            {notice.message}
          </AppText>
          {!isEmpty && <Chip icon="refresh" label="Try again" onPress={onRetry} />}
        </>
      ) : (
        <ActivityIndicator aria-label="Loading the track" color={colors.accent} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { backgroundColor: colors.mapWater },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  message: { textAlign: 'center' },
}));
