import { useRouter } from 'expo-router';
import { useState } from 'react';

import { touchTargets } from '@/constants/theme';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { getDenialNotice, NO_SESSION_MESSAGE } from './cameraMessages';
import { usePhotoSessionId } from './usePhotoSessionId';

/** Track's camera button. While it is disabled, a press gives the reason. */
export function CameraButton() {
  const router = useRouter();
  const showToast = useToast();
  const { device, runDetached } = useServices();
  const hasSession = usePhotoSessionId() !== null;
  const denial = getDenialNotice(useCameraAccess().access);
  const [isExplaining, setIsExplaining] = useState(false);

  function openCamera() {
    if (denial) setIsExplaining(true);
    else if (!hasSession) showToast(NO_SESSION_MESSAGE, 'warning');
    else router.navigate('/camera');
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Camera"
        size={touchTargets.large}
        hasCaption
        disabledReason={denial?.title ?? (hasSession ? undefined : NO_SESSION_MESSAGE)}
        onPress={openCamera}
      />
      {denial && (
        <ConfirmSheet
          {...denial}
          isVisible={isExplaining}
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={() => {
            setIsExplaining(false);
            runDetached(device.system.openAppSettings());
          }}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
