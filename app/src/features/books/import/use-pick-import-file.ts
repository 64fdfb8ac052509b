import {
  toLocalDate,
  type CalendarDate,
} from '@book-lovers/core/dates/calendar-date';
import {
  readRows,
  type ImportContents,
} from '@book-lovers/core/imports/read-rows';
import {
  assertFileSize,
  readTable,
  type ImportTable,
} from '@book-lovers/core/imports/read-table';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedFile } from '../../../devices/devices';
import { useDevices } from '../../../devices/devices-context';

export interface ImportFile {
  name: string;
  today: CalendarDate;
  table: ImportTable;
  /** The rows as read before the member has chosen a date order. */
  contents: ImportContents;
}

async function readImportFile(file: PickedFile): Promise<ImportFile> {
  // Checked before reading, since the picker also offers very large files.
  assertFileSize(file.sizeBytes);
  const table = readTable(await file.readBytes());
  const today = toLocalDate(new Date());
  const contents = readRows(table, { today, dateOrder: null });
  return { name: file.name, today, table, contents };
}

/** Opens the system's file picker and reads the chosen file on the device. */
export function usePickImportFile(
  onFileRead: (file: ImportFile) => void,
): UseMutationResult<void, Error, void> {
  const { files } = useDevices();
  return useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      if (pickedFile) {
        onFileRead(await readImportFile(pickedFile));
      }
    },
  });
}
