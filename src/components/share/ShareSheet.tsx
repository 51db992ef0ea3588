import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, touchTargets } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useServices } from '@/hooks/useServices';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import type { TrackLine } from '@/lib/analysis/trackLines';
import { mailSession, shareCard, shareGpx } from '@/lib/export/sessionSharing';
import type { LocalSession } from '@/lib/sessions/localSession';
import type { TrackPoint } from '@/utils/trackPoint';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { BackgroundPicker } from './BackgroundPicker';
import { ShareCard } from './ShareCard';

interface ShareSheetProps {
  session: LocalSession;
  /** Empty when the session has no track, or this phone does not have it. */
  points: readonly TrackPoint[];
  lines: readonly TrackLine[];
  onClose(): void;
}

type ShareMethod = 'image' | 'mail' | 'gpx';

/** Previews the card, and shares the session as an image, an e-mail or a GPX file. */
export function ShareSheet({ session, points, lines, onClose }: ShareSheetProps) {
  const { device, reportFailure } = useServices();
  const preferences = useUnitPreferences();
  // On a small phone the card fills the sheet, so the main action moves to the header.
  const isNarrow = useIsNarrowWindow();
  const cardRef = useRef<View>(null);
  const [photo, setPhoto] = useState<{ uri: string; isLoaded: boolean } | null>(null);
  const [pendingMethod, setPendingMethod] = useState<ShareMethod | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isPending = pendingMethod !== null;
  const hasTrack = points.length > 0;
  const isCardReady = photo === null || photo.isLoaded;

  function selectPhoto(uri: string | null) {
    if (uri !== photo?.uri) setPhoto(uri === null ? null : { uri, isLoaded: false });
  }

  function rejectPhoto() {
    setPhoto(null);
    setFailureMessage('That photo couldn’t be opened. Choose another one.');
  }

  async function sendSession(method: ShareMethod) {
    if (method === 'gpx') return shareGpx(device, { session, points });
    const cardUri = await device.sharing.captureView(cardRef);
    if (method === 'image') return shareCard(device, cardUri);
    return mailSession(device, { session, points }, cardUri, preferences);
  }

  // The system reports a cancelled share as a success, so no confirmation follows.
  function startSharing(method: ShareMethod) {
    setPendingMethod(method);
    setFailureMessage(null);
    sendSession(method)
      .finally(() => setPendingMethod(null))
      .catch((error: unknown) => {
        reportFailure(error);
        setFailureMessage('Couldn’t share this session. Please try again.');
      });
  }

  const shareImageButton = (
    <Button
      label="Share image"
      icon={isNarrow ? undefined : 'share-outline'}
      isLoading={pendingMethod === 'image'}
      isDisabled={isPending || !isCardReady}
      onPress={() => startSharing('image')}
      style={isNarrow && styles.headerButton}
    />
  );

  return (
    <Sheet
      isVisible
      title={isNarrow ? 'Share' : 'Share session'}
      accessory={isNarrow && shareImageButton}
      onClose={onClose}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <View style={styles.preview}>
        <ShareCard
          ref={cardRef}
          session={session}
          lines={lines}
          photoUri={photo?.uri ?? null}
          onPhotoLoad={() =>
            setPhoto((current) =>
              current?.isLoaded === false ? { ...current, isLoaded: true } : current,
            )
          }
          onPhotoError={rejectPhoto}
        />
      </View>
      <BackgroundPicker
        sessionId={session.id}
        selectedUri={photo?.uri ?? null}
        onSelect={selectPhoto}
      />
      {!isNarrow && shareImageButton}
      <View style={styles.row}>
        <Button
          label="E-mail"
          icon="mail-outline"
          variant="secondary"
          style={styles.rowButton}
          isLoading={pendingMethod === 'mail'}
          isDisabled={isPending || !isCardReady}
          onPress={() => startSharing('mail')}
        />
        <Button
          label="GPX file"
          icon="document-outline"
          variant="secondary"
          style={styles.rowButton}
          isLoading={pendingMethod === 'gpx'}
          isDisabled={isPending || !hasTrack}
          onPress={() => startSharing('gpx')}
        />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {hasTrack
          ? 'The image has no coordinates. The e-mail and the GPX file hold your exact track.'
          : 'There is no track on this phone to put in a GPX file.'}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.md },
  headerButton: { minHeight: touchTargets.regular },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 },
  note: { textAlign: 'center' },
});
