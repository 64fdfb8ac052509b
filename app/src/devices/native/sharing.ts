import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { copyText } from '../copy-text';
import type { Sharing } from '../devices';

export const nativeSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // Left for the system to evict: on Android the receiving app reads the
    // file after shareAsync has resolved.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  copyText,
};
