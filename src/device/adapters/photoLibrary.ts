import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibraryService } from '../deviceServices';
import { toPermissionStatus } from './permissionStatus';

const IS_WRITE_ONLY = true;

export const photoLibraryService: PhotoLibraryService = {
  getPermission: () => getPermissionsAsync(IS_WRITE_ONLY).then(toPermissionStatus),
  requestPermission: () => requestPermissionsAsync(IS_WRITE_ONLY).then(toPermissionStatus),

  async savePhoto(uri) {
    await Asset.create(uri);
  },
};
