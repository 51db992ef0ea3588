import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';

import { SPORTS } from '@/constants/sports';
import { spacing, touchTargets } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { LocalSession } from '@/lib/sessions/localSession';

import { AppText } from '../common/AppText';
import { SportIcon } from '../common/Icon';
import { PersonalBestBadge } from './PersonalBestBadge';

/** "Today, 17:21 – 18:36" or "12 Jun 2025, 17:21 – 18:36". */
function formatSessionTimes({ startedAtMs, endedAtMs }: LocalSession, todayMs: number): string {
  const datePattern = isSameYear(startedAtMs, todayMs) ? 'EEE d MMM' : 'd MMM yyyy';
  const day = isSameDay(startedAtMs, todayMs) ? 'Today' : format(startedAtMs, datePattern);
  return `${day}, ${format(startedAtMs, 'HH:mm')} – ${format(endedAtMs, 'HH:mm')}`;
}

/** The header cuts off a longer title on most phones. */
const MAX_HEADER_TITLE_LENGTH = 20;

/** The session's own sport and times and its badge, below the whole of a long title. */
export function SessionByline({ session }: { session: LocalSession }) {
  const times = formatSessionTimes(session, useServices().device.clock.getTimeMs());
  return (
    <View style={styles.row}>
      {session.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {session.title}
        </AppText>
      )}
      <View accessible aria-label={`${SPORTS[session.sport].label}, ${times}`} style={styles.times}>
        <SportIcon sport={session.sport} size={18} color="secondaryText" />
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {times}
        </AppText>
      </View>
      <PersonalBestBadge session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { width: '100%', paddingTop: spacing.sm },
  times: {
    minHeight: touchTargets.regular,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
