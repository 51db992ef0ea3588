import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { spacing, type ColorRole } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import type { LocalSession, SessionStatus } from '@/lib/sessions/localSession';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { AppText } from '../common/AppText';
import { SportIcon } from '../common/Icon';
import { MeasurementText } from '../common/MeasurementText';
import { Pill } from '../common/Pill';
import { DeletableRow } from './DeletableRow';
import { SessionThumbnail } from './SessionThumbnail';

/** A narrower screen has no room for a second value beside the badge. */
const MIN_WIDTH_FOR_HIGHLIGHT_PT = 384;
/** Larger text would leave only a few letters of the title beside the thumbnail. */
const MAX_FONT_SCALE = 1.4;

const BADGES: Record<SessionStatus | 'waiting', { label: string; color: ColorRole }> = {
  recording: { label: 'Recording', color: 'accent' },
  saved: { label: 'Saved', color: 'secondaryText' },
  waiting: { label: 'Waiting', color: 'warning' },
  uploading: { label: 'Uploading', color: 'warning' },
  uploaded: { label: 'Uploaded', color: 'accent' },
  failed: { label: 'Failed', color: 'danger' },
};

function formatStart(startedAtMs: number, todayMs: number): string {
  if (isSameDay(startedAtMs, todayMs)) return format(startedAtMs, "'Today,' HH:mm");
  if (isSameDay(startedAtMs, subDays(todayMs, 1))) return format(startedAtMs, "'Yesterday,' HH:mm");
  return format(startedAtMs, 'EEE d MMM');
}

function selectHighlight({ sport, maxAltM }: LocalSession) {
  if (maxAltM === null) return 'maxSpeedMs';
  if (SPORTS[sport].terrain === 'air') return 'maxAltM';
  return sport === 'hike' ? 'ascentM' : 'maxSpeedMs';
}

interface SessionRowProps {
  session: LocalSession;
  todayMs: number;
  onDelete(session: LocalSession): void;
}

export const SessionRow = memo(function SessionRow({
  session,
  todayMs,
  onDelete,
}: SessionRowProps) {
  const router = useRouter();
  const unitPreferences = useUnitPreferences();
  const hasHighlight = useWindowDimensions().width >= MIN_WIDTH_FOR_HIGHLIGHT_PT;
  const isOnline = useAppSelector((state) => state.services.isOnline);

  const { id, title, sport, status, distanceM } = session;
  const badge = BADGES[status === 'uploading' && !isOnline ? 'waiting' : status];
  const start = formatStart(session.startedAtMs, todayMs);
  const highlight = selectHighlight(session);
  const distance = joinMeasurement(formatMeasurement('distance', distanceM, unitPreferences));

  return (
    <DeletableRow
      itemId={id}
      label={[title, SPORTS[sport].label, start, distance, badge.label].join(', ')}
      deleteLabel={`Delete ${title}`}
      onPress={() => router.navigate(`/session/${id}`)}
      onDelete={() => onDelete(session)}
    >
      <SessionThumbnail thumbnailPolyline={session.thumbnailPolyline} sport={sport} />
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <View style={styles.subtitle}>
          <SportIcon sport={sport} size={15} color="secondaryText" />
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitleText}
          >
            {`${SPORTS[sport].label} · ${start}`}
          </AppText>
        </View>
        <View style={styles.values}>
          <MeasurementText
            quantity="distance"
            value={distanceM}
            variant="numeralSmall"
            isCompact={distanceM >= 10_000}
          />
          {hasHighlight && (
            <MeasurementText
              quantity={METRICS[highlight].quantity}
              value={session[highlight]}
              variant="numeralSmall"
            />
          )}
          <Pill {...badge} style={styles.badge} />
        </View>
      </View>
    </DeletableRow>
  );
});

const styles = StyleSheet.create({
  details: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitleText: { flexShrink: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
  badge: { marginLeft: 'auto' },
});
