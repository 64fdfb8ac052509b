import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'member-files';
/** Version 0.1 left picked files, exports and cards under the other names. */
const TEMPORARY_NAME =
  /^(member-files|DocumentPicker|book-lovers-.+|my-five\.png)$/;

/** A path for a picked or shared file. Any earlier file of that name is deleted. */
export function prepareTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) {
    file.delete();
  }
  return file;
}

export function deleteTemporaryFiles(): void {
  for (const item of Paths.cache.list()) {
    if (TEMPORARY_NAME.test(item.name)) {
      item.delete();
    }
  }
}
