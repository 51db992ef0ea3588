import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/hooks/useUserId';
import { signOut } from '@/lib/account/accountActions';
import { summarizePendingRequests } from '@/lib/requests/pendingSummary';
import { useCountUnsentSessionsQuery } from '@/store/sessionApi';
import { formatCount } from '@/utils/text';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const services = useServices();
  const pendingRequests = useAppSelector((state) => state.services.pendingRequests);
  const { data: unsentCount = 0 } = useCountUnsentSessionsQuery(useUserId());

  return (
    <ConfirmSheet
      isVisible
      title="Sign out?"
      message="Your sessions stay on this phone and show again when you sign back in."
      confirmLabel="Yes, sign out"
      isDestructive
      onClose={onClose}
      onConfirm={() => {
        onClose();
        services.runDetached(signOut(services));
      }}
    >
      {unsentCount > 0 && (
        <Banner
          title={`${formatCount(unsentCount, 'session')} not uploaded yet`}
          message="kept only on this phone"
        />
      )}
      {pendingRequests.length > 0 && (
        <Banner
          title="Waits for your next sign-in"
          message={summarizePendingRequests(pendingRequests)}
        />
      )}
    </ConfirmSheet>
  );
}
