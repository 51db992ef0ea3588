import { format } from 'date-fns/format';
import { View } from 'react-native';

import type { PersonalBest, SessionSummary, Sport, UserProfile } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { SportIcon } from '@/components/common/Icon';
import { MeasurementText } from '@/components/common/MeasurementText';
import { MetricGrid } from '@/components/common/MetricGrid';
import { MetricTile } from '@/components/common/MetricTile';
import { SectionHeading } from '@/components/live/SectionHeading';
import { DISCIPLINE_IDS, DISCIPLINES } from '@/constants/disciplines';
import { SPORT_IDS, SPORTS } from '@/constants/sports';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatElapsedTime } from '@/utils/duration';

/** The personal bests and recent sessions that a rider's followers see. */
export function RiderHistory({ profile }: { profile: UserProfile }) {
  const styles = useStyles();
  const { personalBests, recentSessions, displayName } = profile;
  if (!personalBests || !recentSessions) {
    return (
      <Banner
        tone="info"
        icon="trophy-outline"
        message={`Follow ${displayName} to see their personal bests and recent sessions.`}
      />
    );
  }
  if (recentSessions.length === 0) {
    return <Banner tone="info" icon="trophy-outline" message="No uploaded sessions yet." />;
  }

  const sports = SPORT_IDS.filter((sport) => personalBests.some((best) => best.sport === sport));
  return (
    <>
      {sports.length > 0 && <SectionHeading title="Personal bests" />}
      {sports.map((sport) => (
        <SportBests key={sport} sport={sport} personalBests={personalBests} />
      ))}
      <SectionHeading title="Recent sessions" />
      <Card style={styles.sessions}>
        {recentSessions.map((session, index) => (
          <SessionRow key={session.id} session={session} hasDivider={index > 0} />
        ))}
      </Card>
    </>
  );
}

function SportBests({ sport, personalBests }: { sport: Sport; personalBests: PersonalBest[] }) {
  const styles = useStyles();
  const bests = DISCIPLINE_IDS.flatMap((discipline) =>
    personalBests.filter((best) => best.sport === sport && best.discipline === discipline),
  );
  return (
    <Card style={styles.bests}>
      <View style={styles.sport}>
        <SportIcon sport={sport} color="accent" />
        <AppText variant="bodyStrong">{SPORTS[sport].label}</AppText>
      </View>
      <MetricGrid>
        {bests.map(({ discipline, value }) => (
          <MetricTile
            key={discipline}
            metric={DISCIPLINES[discipline].metric}
            value={value}
            variant="numeralSmall"
          />
        ))}
      </MetricGrid>
    </Card>
  );
}

function SessionRow({ session, hasDivider }: { session: SessionSummary; hasDivider: boolean }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.session, hasDivider && styles.divider]}>
      <SportIcon sport={session.sport} color="secondaryText" />
      <View style={styles.sessionText}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {session.title || SPORTS[session.sport].label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {format(session.startedAt, 'd MMM yyyy')} · {formatElapsedTime(session.durationS)}
        </AppText>
      </View>
      <MeasurementText
        quantity="distance"
        value={session.distanceM}
        variant="numeralSmall"
        isCompact
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bests: { gap: spacing.md },
  sport: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sessions: { paddingVertical: 0 },
  session: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  sessionText: { flex: 1 },
}));
