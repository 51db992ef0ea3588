import type {
  NotificationService,
  PermissionService,
  PermissionStatus,
  PhotoLibraryService,
} from '@/device/deviceServices';

export class FakePermissionService implements PermissionService {
  permission: PermissionStatus = 'granted';
  /** What the user answers to the system prompt. */
  answer: PermissionStatus = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  }
}

export class FakePhotoLibraryService extends FakePermissionService implements PhotoLibraryService {
  readonly savedUris: string[] = [];

  async savePhoto(uri: string): Promise<void> {
    this.savedUris.push(uri);
  }
}

export class FakeNotificationService extends FakePermissionService implements NotificationService {
  readonly shownNotifications: { title: string; body: string }[] = [];

  async showNotification(notification: { title: string; body: string }): Promise<void> {
    if (this.permission === 'granted') this.shownNotifications.push(notification);
  }
}
