import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibraryService } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

test('asks only for permission to add photos', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await photoLibraryService.requestPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saves a photo outside any album, which would need read access', async () => {
  await photoLibraryService.savePhoto('file:///cache/a.jpg');
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/a.jpg');
});
