import { useScrollToTop } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { WheelList } from './list/wheel-list';
import { useRimState } from './use-rim-state';
import type { ViewMode } from './view-mode';
import { Wheel } from './wheel';
import type { WheelContents } from './wheel-contents';

interface WheelViewProps extends Omit<ComponentProps<typeof Wheel>, 'rim'> {
  mode: ViewMode;
  contents: WheelContents;
  /** The wheel turns to this entry whenever the object changes. */
  revealedEntry?: { entryId: string } | null;
  /** Lets the list be pulled to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A member's books, as the wheel or as the list. The wheel keeps its position. */
export function WheelView({
  mode,
  contents,
  revealedEntry = null,
  onRefresh,
  ...props
}: WheelViewProps): ReactNode {
  const rim = useRimState(contents, revealedEntry);
  const { turnToIndex } = rim.motion;
  // A second tap on the tab returns the wheel to Now.
  useScrollToTop(
    useMemo(
      () => ({ current: { scrollToTop: () => turnToIndex(0) } }),
      [turnToIndex],
    ),
  );

  return mode === 'wheel' ? (
    <Wheel {...props} rim={rim} />
  ) : (
    <WheelList
      {...props}
      contents={contents}
      isSearchAutoFocused={mode === 'search'}
      onRefresh={onRefresh}
    />
  );
}
