import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { assertFileSize } from '@book-lovers/core/imports/file-kind';
import { ImportFileError } from '@book-lovers/core/imports/import-file-error';
import {
  listUntitledIsbns,
  readRows,
  type ImportContents,
  type ReadOptions,
} from '@book-lovers/core/imports/read-rows';
import {
  readTable,
  type ImportTable,
} from '@book-lovers/core/imports/read-table';
import { shouldAskForColumns } from '@book-lovers/core/imports/sheet-columns';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import { useTRPCClient } from '../../../state/connection/trpc';

export interface TableFile {
  name: string;
  table: ImportTable;
}

export interface ImportFile extends TableFile {
  readOptions: ReadOptions;
  /** The rows as read before the member has chosen a date order. */
  contents: ImportContents;
}

export interface FileHandlers {
  onFileRead: (file: ImportFile) => void;
  onColumnsUnknown: (file: TableFile) => void;
}

export function getFileErrorMessage(error: Error): string {
  if (error instanceof ImportFileError) {
    return error.message;
  }
  return classifyApiError(error) === 'bug'
    ? "That file couldn't be opened. Save it to this device and try again."
    : `We couldn't look up this file's ISBNs. ${getErrorMessage(error)}`;
}

/** Returns a function that reads a table's rows. Only a row without a title needs the server. */
export function useReadRows(): (file: TableFile) => Promise<ImportFile> {
  const api = useTRPCClient();
  return async ({ name, table }) => {
    const isbns = listUntitledIsbns(table);
    const readOptions: ReadOptions = {
      today: toLocalDate(new Date()),
      dateOrder: null,
      booksByIsbn:
        isbns.length > 0
          ? await api.imports.findBooksByIsbn.query({ isbns })
          : {},
    };
    return { name, table, readOptions, contents: readRows(table, readOptions) };
  };
}

/** Opens the system's file picker and reads the chosen file on the device. */
export function usePickImportFile({
  onFileRead,
  onColumnsUnknown,
}: FileHandlers): UseMutationResult<void, Error, void> {
  const { files } = useDevices();
  const readFileRows = useReadRows();
  return useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      if (!pickedFile) {
        return;
      }
      const { name, sizeBytes } = pickedFile;
      // Checked before reading, since the picker also offers very large files.
      assertFileSize(sizeBytes, name);
      const file = { name, table: readTable(await pickedFile.readBytes()) };
      if (shouldAskForColumns(file.table)) {
        onColumnsUnknown(file);
      } else {
        onFileRead(await readFileRows(file));
      }
    },
  });
}
