import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { UseDesktopInput } from './use-desktop-input';

const BOOK_COUNT_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
};
const KEY_CONSUMERS = 'input, textarea, [aria-modal]';
const SCROLL_PIXELS_PER_BOOK = 100;

export const useDesktopInput: UseDesktopInput = (stageRef, turnByCount) => {
  const isFocused = useIsFocused();

  // A passive effect would miss a key pressed as the wheel appears.
  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    let scrolledBookCount = 0;

    function handleKeyDown(event: KeyboardEvent): void {
      const bookCount = BOOK_COUNT_BY_KEY[event.key];
      const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
      const isConsumed =
        event.target instanceof Element && event.target.closest(KEY_CONSUMERS);
      if (bookCount !== undefined && !hasModifier && !isConsumed) {
        event.preventDefault();
        turnByCount(bookCount);
      }
    }

    function handleWheel(event: WheelEvent): void {
      // Control with the mouse wheel zooms the page, as does a trackpad pinch.
      if (event.ctrlKey) {
        return;
      }
      event.preventDefault();
      scrolledBookCount +=
        (event.deltaX + event.deltaY) / SCROLL_PIXELS_PER_BOOK;
      const wholeBookCount = Math.trunc(scrolledBookCount);
      if (wholeBookCount !== 0) {
        scrolledBookCount -= wholeBookCount;
        turnByCount(wholeBookCount);
      }
    }

    const controller = new AbortController();
    const { signal } = controller;
    const stage: unknown = stageRef.current;
    window.addEventListener('keydown', handleKeyDown, { signal });
    if (stage instanceof HTMLElement) {
      stage.addEventListener('wheel', handleWheel, {
        passive: false,
        signal,
      });
    }
    return () => controller.abort();
  }, [isFocused, stageRef, turnByCount]);
};
