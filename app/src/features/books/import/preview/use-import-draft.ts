import type { ImportRequest } from '@book-lovers/core/imports/import-protocol';
import type { DateOrder } from '@book-lovers/core/imports/parse-date';
import {
  readRows,
  type ImportContents,
} from '@book-lovers/core/imports/read-rows';
import {
  createDefaultChoice,
  updateChoices,
  type RowChoice,
} from '@book-lovers/core/imports/row-choices';
import {
  DEFAULT_IMPORT_OPTIONS,
  selectEntries,
  type ImportOptions,
} from '@book-lovers/core/imports/select-entries';
import { useMemo, useState } from 'react';
import { useDevices } from '../../../../devices/devices-context';
import type { ImportFile } from '../use-pick-import-file';

interface DraftOptions extends ImportOptions {
  dateOrder: DateOrder | null;
}

export interface ImportDraft {
  contents: ImportContents;
  choices: RowChoice[];
  options: DraftOptions;
  isEdited: boolean;
  updateRows: (rowIndexes: number[], change: Partial<RowChoice>) => void;
  updateOptions: (change: Partial<DraftOptions>) => void;
  buildRequest: () => ImportRequest;
}

/** Holds the member's decisions about one file. */
export function useImportDraft(file: ImportFile): ImportDraft {
  const { createUuid } = useDevices();
  const [choices, setChoices] = useState(() =>
    file.contents.rows.map(createDefaultChoice),
  );
  const [options, setOptions] = useState<DraftOptions>({
    ...DEFAULT_IMPORT_OPTIONS,
    dateOrder: null,
  });
  // A retry reuses the id. An edit replaces it, or the server would answer the
  // new request with the result of an attempt whose response was lost.
  const [revision, setRevision] = useState(() => ({
    importId: createUuid(),
    isEdited: false,
  }));

  const { dateOrder } = options;
  const contents = useMemo(
    () =>
      dateOrder
        ? readRows(file.table, { today: file.today, dateOrder })
        : file.contents,
    [file, dateOrder],
  );

  function markEdited(): void {
    setRevision({ importId: createUuid(), isEdited: true });
  }

  return {
    contents,
    choices,
    options,
    isEdited: revision.isEdited,
    updateRows(rowIndexes, change) {
      setChoices((current) => updateChoices(current, rowIndexes, change));
      markEdited();
    },
    updateOptions(change) {
      setOptions((current) => ({ ...current, ...change }));
      markEdited();
    },
    buildRequest: () => ({
      importId: revision.importId,
      fileName: file.name,
      entries: selectEntries(contents.rows, choices, options),
    }),
  };
}
