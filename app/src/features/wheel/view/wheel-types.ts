import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import type { LayoutRectangle } from 'react-native';
import type { RimLayout } from './geometry/rim-geometry';
import type { WheelMotion } from './motion/use-wheel-motion';
import type { RimRange, WheelContents } from './wheel-contents';

export interface EntrySelection {
  entryId: string;
  /** The tapped cover in window coordinates, from which its card grows. */
  originRect?: LayoutRectangle;
}

export type SelectEntry = (selection: EntrySelection) => void;

/** What the wheel offers to its owner only. */
export interface OwnerActions {
  onAddBook: (target: EntryState) => void;
  onEditFive: () => void;
  onStartReading: (entryId: string) => void;
  onEditProgress: (entryId: string) => void;
}

/** The state that the stage and the controls share. */
export interface RimState {
  contents: WheelContents;
  layout: RimLayout;
  range: RimRange;
  motion: WheelMotion;
  /** The rim index of the book at the top. */
  focusIndex: number;
}
