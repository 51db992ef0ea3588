import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { hasPointsToTrim } from '@/lib/analysis/trimRange';
import { canTrim, isTrimmed, type LocalSession } from '@/lib/sessions/localSession';

import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Opens the trim editor and undoes a trim, for as long as the session is not uploaded. */
export function TrimRow({ session }: { session: LocalSession }) {
  const router = useRouter();
  const { runChange, failureMessage } = useStoredChange();
  const { sessionLibrary } = useServices();
  const hasTrim = isTrimmed(session);
  if (!canTrim(session) || !(hasTrim || hasPointsToTrim(session.pointCount))) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon="cut-outline"
        title={hasTrim ? 'Change trim' : 'Trim session'}
        description={
          hasTrim ? 'Only this part will be uploaded' : 'Forgot to stop? Cut off the drive home'
        }
        onPress={() => router.push(`/session/${session.id}/trim`)}
      />
      {hasTrim && (
        <ListRow
          icon="arrow-undo-outline"
          title="Undo trim"
          description={failureMessage ?? 'Bring back the whole recording'}
          color={failureMessage ? 'danger' : undefined}
          trailing={false}
          onPress={() => runChange(sessionLibrary.undoTrim(session.id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
