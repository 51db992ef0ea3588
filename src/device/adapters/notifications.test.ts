import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { FakeKeyValueStorage } from '../../../dev/testing/fakeStorage';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  default: {
    onBackgroundEvent: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
  },
}));

const createService = () => createNotificationService(new FakeKeyValueStorage());

function setAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

test('the permission is undetermined before the first request', async () => {
  setAuthorization(
    Platform.select({
      ios: AuthorizationStatus.NOT_DETERMINED,
      android: AuthorizationStatus.DENIED,
    }),
  );
  expect(await createService().getPermission()).toBe('undetermined');
});

test('the permission is denied after a refusal', async () => {
  const service = createService();
  setAuthorization(AuthorizationStatus.DENIED);
  await service.requestPermission();
  expect(await service.getPermission()).toBe('denied');
});

test('the permission is granted after consent', async () => {
  setAuthorization(AuthorizationStatus.AUTHORIZED);
  expect(await createService().requestPermission()).toBe('granted');
});

test('shows a notification on a channel that it created', async () => {
  await createService().showNotification({ title: 'Battery low', body: '19 % left' });

  const channelId = notifee.createChannel.mock.lastCall[0].id;
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Battery low',
    body: '19 % left',
    android: { channelId },
  });
});
