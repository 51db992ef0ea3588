import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useServices } from '@/hooks/useServices';

import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { getDenialNotice, NO_SESSION_MESSAGE } from './cameraMessages';
import { usePhotoSessionId } from './usePhotoSessionId';
import { Viewfinder } from './Viewfinder';

/** The viewfinder, or what stands in its way. */
export function SessionCamera() {
  const router = useRouter();
  const { device, runDetached } = useServices();
  const sessionId = usePhotoSessionId();
  const { access, requestAccess } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const denial = getDenialNotice(access);

  if (sessionId === null) {
    return (
      <StateView icon="camera-outline" title="No session is running" message={NO_SESSION_MESSAGE}>
        <Button label="Go to Track" onPress={() => router.dismissTo('/')} />
      </StateView>
    );
  }
  if (access === null) return null;
  if (denial) {
    return (
      <StateView icon="camera-outline" iconColor="warning" {...denial}>
        <Button
          label="Open settings"
          onPress={() => runDetached(device.system.openAppSettings())}
        />
      </StateView>
    );
  }
  if (access === 'undetermined') {
    return (
      <StateView
        icon="camera-outline"
        title="Pin photos to your track"
        message="Gustline asks to use the camera and to add photos to your library. Each photo is tagged with where you took it. Gustline never reads your other photos."
      >
        <Button label="Continue" onPress={requestAccess} />
      </StateView>
    );
  }
  if (hasCameraFailed) {
    return (
      <StateView
        icon="alert-circle-outline"
        iconColor="danger"
        title="The camera didn’t start"
        message="Another app may be using it. Your session is still recording."
      >
        <Button label="Try again" icon="refresh" onPress={() => setHasCameraFailed(false)} />
      </StateView>
    );
  }
  return <Viewfinder sessionId={sessionId} onError={() => setHasCameraFailed(true)} />;
}
