import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import {
  describeAccuracy,
  describeAltitude,
  type RescuePosition,
} from '@/lib/rescue/rescuePosition';
import { formatDecimalCoordinate, formatDegreeMinuteLabel } from '@/utils/coordinateFormat';
import { formatAge } from '@/utils/duration';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const MAX_CURRENT_FIX_AGE_S = 60;

export function PositionCard({ position }: { position: RescuePosition }) {
  const units = useUnitPreferences();
  const ageS = (useCurrentTime() - position.timestampMs) / 1000;
  const isOld = ageS > MAX_CURRENT_FIX_AGE_S;
  const owner = position.riderName ? `${position.riderName}’s` : 'Your';
  const details = [describeAltitude(position, units), describeAccuracy(position, units)];

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="captionStrong"
          color={position.riderName ? 'accent' : 'secondaryText'}
          style={styles.owner}
        >
          {owner} {isOld ? 'last known position' : 'position'}
        </AppText>
        <AppText variant="captionStrong" color={isOld ? 'warning' : 'secondaryText'}>
          {formatAge(ageS)} ago
        </AppText>
      </View>
      {/* Coordinates wrap and are never shortened: every digit is read out to the operator. */}
      <AppText variant="numeralMedium" selectable>
        {formatDecimalCoordinate(position)}
      </AppText>
      <AppText variant="numeralSmall" color="secondaryText" selectable>
        {formatDegreeMinuteLabel(position)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  owner: { flexShrink: 1 },
});
