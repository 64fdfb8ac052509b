import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../devices';
import { prepareTemporaryFile } from './temporary-files';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: Android's document providers label CSV inconsistently.
    // No cached copy: Expo Go on Android cannot read it.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    // iOS hands over a copy, which the app must delete. Android's is the original.
    if (Platform.OS === 'ios') {
      await file.move(prepareTemporaryFile('picked-file'));
    }
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },
};
