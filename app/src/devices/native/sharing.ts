import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { copyText } from '../copy-text';
import type { Sharing } from '../devices';
import { prepareTemporaryFile } from './temporary-files';

export const nativeSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // Deleted at the next launch or sign-out: on Android the receiving app
    // reads the file after shareAsync has resolved.
    const file = prepareTemporaryFile(name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  copyText,
};
