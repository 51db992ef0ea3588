import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { useToast } from '@/hooks/useToast';
import { useUserId } from '@/hooks/useUserId';
import { removeAccountFromPhone } from '@/lib/account/accountActions';
import { selectIsRecording } from '@/store/trackingSelectors';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { StateView } from '../common/StateView';
import { PendingRequestsBanner } from './PendingRequestsBanner';
import { UnsentSessionsBanner } from './UnsentSessionsBanner';

/** The server rejects the token of a deleted account like a revoked one, so the user decides. */
export function RemoveAccountView() {
  const router = useRouter();
  const services = useServices();
  const showToast = useToast();
  const userId = useUserId();
  const isRecording = useAppSelector(selectIsRecording);
  const { runChange, isPending, failureMessage } = useStoredChange();
  const [isConfirming, setIsConfirming] = useState(false);

  const removeAccount = () =>
    runChange(removeAccountFromPhone(services, userId), () => {
      showToast('Removed from this phone');
      router.dismissTo('/');
    });

  return (
    <>
      <StateView
        icon="person-remove-outline"
        iconColor="warning"
        title="Already deleted?"
        message="If you deleted this account, remove its sessions from this phone too. If you can still sign in, the account exists."
      >
        <Button
          label="Remove sessions"
          variant="danger"
          isDisabled={isRecording}
          onPress={() => setIsConfirming(true)}
        />
        {isRecording && <Banner tone="info" message="Stop your session first." />}
      </StateView>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove from this phone?"
        message="This account’s sessions and their photos are erased here for good. Nothing changes on our server or in your photo library."
        confirmLabel="Yes, remove them"
        isDestructive
        isLoading={isPending}
        onConfirm={removeAccount}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentSessionsBanner />
        <PendingRequestsBanner title="Will never be sent" />
        {failureMessage && <Banner tone="danger" message={failureMessage} />}
      </ConfirmSheet>
    </>
  );
}
