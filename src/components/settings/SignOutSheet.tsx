import { useRouter } from 'expo-router';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { signOut } from '@/lib/account/accountActions';

import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PendingRequestsBanner } from './PendingRequestsBanner';
import { UnsentSessionsBanner } from './UnsentSessionsBanner';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const router = useRouter();
  const services = useServices();
  const isTokenRejected = useAppSelector((state) => state.services.account.isTokenRejected);
  const { runChange, isPending, failureMessage } = useStoredChange();

  const openDeleteAccount = () => {
    onClose();
    router.push('/settings/delete-account');
  };

  return (
    <ConfirmSheet
      isVisible
      title="Sign out?"
      message="Your sessions stay on this phone and show again when you sign back in."
      confirmLabel="Yes, sign out"
      isDestructive
      isLoading={isPending}
      onClose={onClose}
      onConfirm={() => runChange(signOut(services))}
    >
      <UnsentSessionsBanner />
      <PendingRequestsBanner title="Waits for your next sign-in" />
      {isTokenRejected && (
        <Banner
          tone="info"
          message="Deleted this account? Remove its sessions first."
          action={{ label: 'Remove', onPress: openDeleteAccount }}
        />
      )}
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
    </ConfirmSheet>
  );
}
