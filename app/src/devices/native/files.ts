import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../devices';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: Android's document providers label CSV inconsistently.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },
};
