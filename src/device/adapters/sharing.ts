import { setStringAsync } from 'expo-clipboard';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../deviceServices';

export const sharingService: SharingService = {
  // expo-sharing shares files only.
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  canComposeMail: () => MailComposer.isAvailableAsync(),

  async composeMail({ subject, body, attachmentUris }) {
    await MailComposer.composeAsync({ subject, body, attachments: attachmentUris });
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path without a scheme.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
