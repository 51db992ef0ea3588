import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { FakePermissionService } from '../device/fakePermissionServices';

/** Shows markers as buttons. `getByTestId('map').props` has the region and the polylines. */
export function FakeMapView({ region, polylines, markers = [], onRegionChange }) {
  // The callback is left out so that, like a real map, it reports only when the region moves.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => void onRegionChange?.(region, false), [region]);
  return (
    <View testID="map" {...{ region, polylines, markers, onRegionChange }}>
      {markers.map(({ id, accessibilityLabel, onPress, content }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export class FakeCameraService extends FakePermissionService {
  photoByteCount = 1024 * 1024;
  /** The fix that each photo was tagged with. */
  capturedFixes = [];

  constructor(files) {
    super();
    const capturePhoto = (fix) => {
      this.capturedFixes.push(fix);
      const bytes = Uint8Array.from({ length: this.photoByteCount }, (_, index) => index % 251);
      bytes.set([0xff, 0xd8, 0xff, 0xe0]);
      bytes.set([0xff, 0xd9], bytes.length - 2);
      return files.writeTemporaryFile(`capture-${this.capturedFixes.length}.jpg`, bytes);
    };
    this.CameraView = function FakeCameraView({ ref, onReady }) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      useEffect(() => void onReady(), [onReady]);
      return <View testID="camera" />;
    };
  }
}
