import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCIPLINES } from '@/constants/disciplines';
import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { touchTargets } from '@/constants/theme';
import { qualifiesForBadge } from '@/lib/analysis/personalBests';
import type { LocalSession } from '@/lib/sessions/localSession';
import { useListPersonalBestsQuery } from '@/store/sessionApi';

import { ListRow } from '../common/ListRow';
import { MeasurementText } from '../common/MeasurementText';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

/** Shown while `session` holds a best of its sport. It opens the list of that sport's bests. */
export function PersonalBestBadge({ session: { id, sport } }: { session: LocalSession }) {
  const { currentData: bests = [] } = useListPersonalBestsQuery(sport);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!bests.some((best) => best.session.id === id && qualifiesForBadge(best))) return null;

  return (
    <>
      <Touchable
        aria-label="Personal best"
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <Pill icon="trophy" label="Personal best" color="warning" />
      </Touchable>
      <Sheet
        title={`Personal bests · ${SPORTS[sport].label}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {bests.map((best) => {
            const { discipline, value, session } = best;
            const { label, quantity } = METRICS[DISCIPLINES[discipline].metric];
            const isThisSession = session.id === id;
            const hasBadge = isThisSession && qualifiesForBadge(best);
            return (
              <ListRow
                key={discipline}
                icon={hasBadge ? 'trophy' : 'trophy-outline'}
                color={hasBadge ? 'warning' : undefined}
                title={label}
                description={
                  isThisSession
                    ? 'This session'
                    : `${session.title} · ${format(session.startedAtMs, 'd MMM yyyy')}`
                }
                trailing={
                  <MeasurementText quantity={quantity} value={value} variant="numeralSmall" />
                }
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.regular, justifyContent: 'center' },
});
