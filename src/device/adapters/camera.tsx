import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fix } from '@/utils/trackPoint';

import type { CameraService, CameraViewProps } from '../deviceServices';
import { toPermissionStatus } from './permissionStatus';

const JPEG_QUALITY = 0.9;

/** The module derives the hemisphere tags from the signs. */
function toGpsTags({ lat, lon, altM }: Fix): Record<string, number> {
  return { GPSLatitude: lat, GPSLongitude: lon, ...(altM !== null && { GPSAltitude: altM }) };
}

function CameraView({ ref, facing, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto(fix) {
      if (!cameraRef.current) throw new Error('capturePhoto was called on an unmounted camera.');
      const photo = await cameraRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
        exif: true,
        additionalExif: fix ? toGpsTags(fix) : undefined,
      });
      return photo.uri;
    },
  }));

  return (
    <View style={[styles.frame, style]}>
      <ExpoCameraView
        ref={cameraRef}
        facing={facing}
        ratio="4:3"
        // Otherwise an iPhone with rotation lock saves a landscape photo on its side.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={onError}
        style={styles.preview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  // iOS crops the photo to the preview, so the preview keeps the sensor's shape in any frame.
  preview: { width: '100%', aspectRatio: 3 / 4 },
});

export const cameraService: CameraService = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
};
