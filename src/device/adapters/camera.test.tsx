import { render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';

import { cameraService } from './camera';

const takePicture = jest
  .spyOn(ExpoCameraView.prototype, 'takePictureAsync')
  .mockResolvedValue({ uri: 'file:///cache/a.jpg' });

function renderCamera() {
  const ref = createRef();
  render(
    <cameraService.CameraView ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current;
}

test('writes signed coordinates into the EXIF data', async () => {
  const uri = await renderCamera().capturePhoto({ lat: -33.8, lon: -70.6, altM: 512 });

  expect(uri).toBe('file:///cache/a.jpg');
  expect(takePicture.mock.lastCall[0]).toMatchObject({
    exif: true,
    additionalExif: { GPSLatitude: -33.8, GPSLongitude: -70.6, GPSAltitude: 512 },
  });
});

test('leaves an unknown altitude out of the EXIF data', async () => {
  await renderCamera().capturePhoto({ lat: 46, lon: 7, altM: null });
  expect(takePicture.mock.lastCall[0].additionalExif).toStrictEqual({
    GPSLatitude: 46,
    GPSLongitude: 7,
  });
});

test('writes no position without a fix', async () => {
  await renderCamera().capturePhoto(null);
  expect(takePicture.mock.lastCall[0].additionalExif).toBeUndefined();
});

test('keeps the preview at 3:4, so that iOS does not crop the photo', () => {
  renderCamera();
  const { style } = screen.UNSAFE_getByType(ExpoCameraView).props;
  expect(StyleSheet.flatten(style).aspectRatio).toBe(3 / 4);
});
