import { useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/utils/errorMessages';

interface RequestButtonsProps {
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  successMessage: string;
  sendRequest(): { unwrap(): Promise<unknown> };
  onDone(): void;
  onCancel(): void;
}

/** Confirm and Cancel for a request in a sheet. A failure is shown in place, ready to try again. */
export function RequestButtons({
  label,
  isDestructive = false,
  isDisabled,
  successMessage,
  sendRequest,
  onDone,
  onCancel,
}: RequestButtonsProps) {
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function submitRequest() {
    setIsSending(true);
    setFailureMessage(null);
    try {
      await sendRequest().unwrap();
      showToast(successMessage);
      onDone();
    } catch (error) {
      setFailureMessage(describeError(error));
      setIsSending(false);
    }
  }

  return (
    <>
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button
        label={label}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isSending}
        isDisabled={isDisabled}
        onPress={() => void submitRequest()}
      />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </>
  );
}
