import type { ComponentProps, ReactNode } from 'react';
import { WheelList } from './list/wheel-list';
import type { ViewMode } from './view-mode';
import { Wheel } from './wheel';

interface WheelViewProps extends ComponentProps<typeof Wheel> {
  mode: ViewMode;
}

/** A member's books, as the wheel or as the list. */
export function WheelView({ mode, ...props }: WheelViewProps): ReactNode {
  return mode === 'wheel' ? (
    <Wheel {...props} />
  ) : (
    <WheelList {...props} isSearchAutoFocused={mode === 'search'} />
  );
}
