import {
  buildImportEntries,
  DEFAULT_IMPORT_OPTIONS,
  type ImportOptions,
} from '@book-lovers/core/imports/build-entries';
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
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo, useRef, useState } from 'react';
import { useFindEntry, useWheel } from '../../../../state/wheel/use-wheel';
import type { ImportFile } from '../use-import-file';
import type { RequestContents } from '../use-import-mutations';

interface DraftOptions extends ImportOptions {
  dateOrder: DateOrder | null;
  shouldFillIn: boolean;
}

export interface ImportDraft {
  contents: ImportContents;
  choices: RowChoice[];
  /** The member's entry for the row at the same index, if they have its book. */
  ownEntries: (WheelEntry | undefined)[];
  options: DraftOptions;
  isEdited: boolean;
  updateRows: (rowIndexes: number[], change: Partial<RowChoice>) => void;
  updateOptions: (change: Partial<DraftOptions>) => void;
  /** Returns the same object until the next edit, which marks a retry. */
  getRequest: () => RequestContents;
}

/** Holds the member's decisions about one file. */
export function useImportDraft(file: ImportFile): ImportDraft {
  const findEntry = useFindEntry();
  const { pile, reading, shelf, stopped } = useWheel();
  const hasEntries = [pile, reading, shelf, stopped].some(
    (entries) => entries.length > 0,
  );
  const [choices, setChoices] = useState(() =>
    file.contents.rows.map(createDefaultChoice),
  );
  const [options, setOptions] = useState<DraftOptions>({
    ...DEFAULT_IMPORT_OPTIONS,
    dateOrder: null,
    shouldFillIn: true,
  });
  const [isEdited, setIsEdited] = useState(false);
  const request = useRef<RequestContents>(null);
  // Not updated later: a sync may bring the books of an attempt whose reply was lost.
  const [ownEntries] = useState(() =>
    hasEntries ? file.contents.rows.map((row) => findEntry(row.book)) : [],
  );

  const { dateOrder } = options;
  const contents = useMemo(
    () =>
      dateOrder
        ? readRows(file.table, { ...file.readOptions, dateOrder })
        : file.contents,
    [file, dateOrder],
  );

  function markEdited(): void {
    request.current = null;
    setIsEdited(true);
  }

  function buildRequest(): RequestContents {
    // The server may not have received a private entry yet.
    const safeChoices = choices.map((choice, rowIndex) =>
      ownEntries[rowIndex]?.isPrivate ? { ...choice, isPrivate: true } : choice,
    );
    return {
      fileName: file.name,
      shouldFillIn: options.shouldFillIn,
      entries: buildImportEntries(contents.rows, safeChoices, options),
    };
  }

  return {
    contents,
    choices,
    ownEntries,
    options,
    isEdited,
    updateRows(rowIndexes, change) {
      setChoices((current) => updateChoices(current, rowIndexes, change));
      markEdited();
    },
    updateOptions(change) {
      setOptions((current) => ({ ...current, ...change }));
      markEdited();
    },
    getRequest: () => (request.current ??= buildRequest()),
  };
}
