import { composeAsync } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharingService } from './sharing';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('shares text as the message, which Android needs for links', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharingService.shareText('https://example.com/follow');
  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/follow' });
});

test('attaches files to a mail', async () => {
  await sharingService.composeMail({
    subject: 'Kite',
    body: '35 km',
    attachmentUris: ['file:///a.gpx'],
  });
  expect(composeAsync).toHaveBeenCalledWith({
    subject: 'Kite',
    body: '35 km',
    attachments: ['file:///a.gpx'],
  });
});

test('a captured view has a file URI', async () => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/card.png', android: 'file:///tmp/card.png' }),
  );
  expect(await sharingService.captureView({ current: null })).toBe('file:///tmp/card.png');
});
