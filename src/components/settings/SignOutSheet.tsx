import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { signOut } from '@/lib/account/accountActions';
import { summarizePendingRequests } from '@/lib/requests/pendingSummary';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const services = useServices();
  const pendingRequests = useAppSelector((state) => state.services.pendingRequests);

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
      {pendingRequests.length > 0 && (
        <Banner
          title="Waits for your next sign-in"
          message={summarizePendingRequests(pendingRequests)}
        />
      )}
    </ConfirmSheet>
  );
}
