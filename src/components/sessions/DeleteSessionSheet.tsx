import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { useToast } from '@/hooks/useToast';
import type { LocalSession } from '@/lib/sessions/localSession';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteSessionSheetProps {
  session: LocalSession;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSessionSheet({ session, onClose, onDeleted }: DeleteSessionSheetProps) {
  const { sessionLibrary } = useServices();
  const showToast = useToast();
  const { runChange, isPending, failureMessage } = useStoredChange();
  const extent = session.isOnServer
    ? 'this phone, your account and the high scores'
    : 'this phone, which has the only copy';

  function deleteSession() {
    runChange(sessionLibrary.deleteSession(session.id), () => {
      onClose();
      onDeleted?.();
      showToast('Session deleted');
    });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title="Delete session?"
      message={`“${session.title}” will be removed from ${extent}. This can’t be undone. Photos in your photo library stay.`}
      confirmLabel="Delete session"
      isLoading={isPending}
      onConfirm={deleteSession}
      onClose={onClose}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
    </ConfirmSheet>
  );
}
