import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/device/deviceServices';

import { createPhoto, drawPhotoScene, PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from './photoScene';

/** Shows a drawn scene, which changes after each photo. */
export function FakeCanvasCameraView({ ref, facing, onReady, style }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [photoCount, setPhotoCount] = useState(0);
  const seed = photoCount + (facing === 'front' ? 100 : 0);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (canvasRef.current) drawPhotoScene(canvasRef.current, seed);
    reportReady();
  }, [seed]);

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      setPhotoCount((count) => count + 1);
      return createPhoto(seed);
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={PHOTO_WIDTH_PX}
        height={PHOTO_HEIGHT_PX}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
