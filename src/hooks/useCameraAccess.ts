import { useEffect, useState } from 'react';

import type { DeviceServices } from '@/device/deviceServices';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Taking a photo needs both the camera and the photo library. */
export type CameraAccess = 'granted' | 'undetermined' | 'camera_denied' | 'library_denied';

async function readAccess({ camera, photoLibrary }: DeviceServices): Promise<CameraAccess> {
  const cameraPermission = await camera.getPermission();
  const libraryPermission = await photoLibrary.getPermission();
  if (cameraPermission === 'denied') return 'camera_denied';
  if (libraryPermission === 'denied') return 'library_denied';
  const isGranted = cameraPermission === 'granted' && libraryPermission === 'granted';
  return isGranted ? 'granted' : 'undetermined';
}

/** `access` is null until read, and is read again on return from the phone's settings. */
export function useCameraAccess(): { access: CameraAccess | null; requestAccess(): void } {
  const { device, runDetached } = useServices();
  const isActive = useIsScreenActive();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    if (isActive) runDetached(readAccess(device).then(setAccess));
  }, [device, isActive, runDetached]);

  async function requestPermissions(): Promise<void> {
    const cameraPermission = await device.camera.requestPermission();
    if (cameraPermission === 'granted') await device.photoLibrary.requestPermission();
    setAccess(await readAccess(device));
  }

  return { access, requestAccess: () => runDetached(requestPermissions()) };
}
