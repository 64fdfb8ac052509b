import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';

export type EntrySheetName =
  | 'more'
  | 'note'
  | 'review'
  | 'tags'
  | 'progress'
  | 'dates'
  | 'history'
  | 'details'
  | 'otherBook'
  | 'swap';

export interface EditorProps {
  entry: WheelEntry;
  onClose: () => void;
}

/** What the card gives to the sheet that is open over it. */
export interface EntrySheetProps extends EditorProps {
  /** Replaces the open sheet. */
  onOpenSheet: (sheetName: EntrySheetName) => void;
  onCloseCard: () => void;
}
