import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
