import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import type { LocalSession } from '@/lib/sessions/localSession';
import { TOO_LONG_MESSAGE, TOO_SHORT_MESSAGE } from '@/lib/upload/uploadMessages';
import { isTooLongToUpload, isTooShortToUpload } from '@/lib/upload/uploadStatus';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { EditSessionSheet } from './EditSessionSheet';
import { UploadButton } from './UploadButton';
import { UploadNotice } from './UploadNotice';

/** Upload, Share, Edit and Delete, below the state of the upload. */
export function SessionActions({ session, onShare }: { session: LocalSession; onShare(): void }) {
  const router = useRouter();
  const { sessionUploader } = useServices();
  const { runChange, failureMessage } = useStoredChange();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | 'sign_in' | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  function startUpload() {
    runChange(sessionUploader.startUpload(session.id), (result) => {
      setWasRefused(result === 'too_short' || result === 'too_long');
      if (result === 'sign_in_required') setOpenSheet('sign_in');
    });
  }

  return (
    <View style={styles.actions}>
      {wasRefused && isTooShortToUpload(session) && <Banner message={TOO_SHORT_MESSAGE} />}
      {wasRefused && isTooLongToUpload(session) && <Banner message={TOO_LONG_MESSAGE} />}
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <UploadNotice session={session} />
      <View style={styles.buttons}>
        <UploadButton session={session} onPress={startUpload} />
        <IconButton icon="share-outline" label="Share" onPress={onShare} />
        <IconButton icon="create-outline" label="Edit" onPress={() => setOpenSheet('edit')} />
        <IconButton
          icon="trash-outline"
          label="Delete"
          color="danger"
          onPress={() => setOpenSheet('delete')}
        />
      </View>

      {openSheet === 'edit' && <EditSessionSheet session={session} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteSessionSheet
          session={session}
          onClose={closeSheet}
          onDeleted={() => (router.canGoBack() ? router.back() : router.replace('/sessions'))}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'sign_in'}
        title="Sign in to upload"
        message="An uploaded session is backed up with its photos and enters the high scores. Only you can see its track and photos."
        confirmLabel="Sign in"
        cancelLabel="Not now"
        onConfirm={() => {
          closeSheet();
          router.push('/sign-in');
        }}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
