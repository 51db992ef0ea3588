import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { GPX_MIME_TYPE } from '@/lib/export/gpx';
import { writeSessionArchive, type SessionArchive } from '@/lib/export/sessionArchive';

import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';

/** The Settings row that shares every session as one GPX file. */
export function ExportSessionsRow() {
  const services = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const [progressText, setProgressText] = useState<string | null>(null);
  const [partialArchive, setPartialArchive] = useState<SessionArchive | null>(null);

  const shareArchive = (uri: string) => services.device.sharing.shareFile(uri, GPX_MIME_TYPE);

  function showFailure(error: unknown) {
    services.reportFailure(error);
    showToast('Couldn’t export your sessions. Check this phone’s free storage.', 'danger');
  }

  async function exportSessions() {
    setPartialArchive(null);
    setProgressText('Looking for your sessions…');
    const archive = await writeSessionArchive(services, (doneCount, totalCount) =>
      setProgressText(`Adding session ${doneCount + 1} of ${totalCount}…`),
    ).finally(() => setProgressText(null));

    if (!archive.isComplete) setPartialArchive(archive);
    else if (archive.uri) await shareArchive(archive.uri);
    else showToast('You have no sessions to export yet.', 'warning');
  }

  const partialUri = partialArchive?.uri;
  return (
    <View>
      <ListRow
        icon="download-outline"
        title="Export all my sessions"
        description={progressText ?? 'One GPX file with every track'}
        trailing={progressText === null ? undefined : <ActivityIndicator color={colors.accent} />}
        isDisabled={progressText !== null}
        onPress={() => exportSessions().catch(showFailure)}
      />
      {partialArchive && (
        <Banner
          icon="cloud-offline-outline"
          message="Some uploaded sessions may be missing, because they couldn’t be downloaded. Try again when you’re online."
          action={
            partialUri
              ? {
                  label: `Export ${partialArchive.sessionCount} now`,
                  onPress: () => shareArchive(partialUri).catch(showFailure),
                }
              : undefined
          }
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
