import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { useCountUnsentSessionsQuery } from '@/store/sessionApi';
import { formatCount } from '@/utils/text';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks once after each sign-in whether the sessions recorded as a guest join the account. */
export function AdoptSessionsSheet() {
  const { sessionLibrary, preferences, runDetached } = useServices();
  const { runChange, isPending, failureMessage } = useStoredChange();
  const isOfferPending = useAppSelector(
    ({ services }) => services.preferences.isAdoptionOfferPending && services.account.user !== null,
  );
  const { currentData: sessionCount = 0 } = useCountUnsentSessionsQuery(null, {
    skip: !isOfferPending,
  });
  const closeOffer = () => runDetached(preferences.update({ isAdoptionOfferPending: false }));

  return (
    <ConfirmSheet
      isVisible={isOfferPending && sessionCount > 0}
      title="Add to your account?"
      message={`This phone has ${formatCount(sessionCount, 'session')} recorded as a guest. Sessions in your account are hidden from anyone else who uses this phone. Nothing is uploaded until you press Upload.`}
      confirmLabel={`Add ${formatCount(sessionCount, 'session')}`}
      cancelLabel="Not now"
      isLoading={isPending}
      onConfirm={() => runChange(sessionLibrary.adoptGuestSessions(), closeOffer)}
      onClose={closeOffer}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
    </ConfirmSheet>
  );
}
