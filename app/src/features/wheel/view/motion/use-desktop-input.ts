import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseDesktopInput = (
  stageRef: RefObject<View | null>,
  turnByCount: (bookCount: number) => void,
) => void;

/** Arrow keys and the mouse wheel exist only in the browser: see the web file. */
export const useDesktopInput: UseDesktopInput = () => {};
