import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the hint or error below a field. */
const FIELD_MARGIN = 32;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'refreshControl' | 'children'
> {
  /** True on a tab's screen, where a second tap on the tab scrolls to the top. */
  isTabContent?: boolean;
}

function TabScrollListener({
  scrollViewRef,
}: {
  scrollViewRef: RefObject<ScrollView | null>;
}): null {
  useScrollToTop(scrollViewRef);
  return null;
}

/** A scroll view that keeps its focused field visible as the keyboard shrinks it. */
export function FormScrollView({
  isTabContent,
  children,
  ...props
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const offsetY = useRef(0);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const field = TextInput.State.currentlyFocusedInput() as View | null;
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A field that is taller than the viewport shows its first lines.
      const y = Math.min(top + height + FIELD_MARGIN - viewportHeight, top);
      if (y > offsetY.current) {
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      // A browser reveals the focused field itself.
      onLayout={Platform.OS === 'web' ? undefined : revealFocusedField}
      onScroll={({ nativeEvent }) => {
        offsetY.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    >
      {isTabContent && <TabScrollListener scrollViewRef={scrollViewRef} />}
      {children}
    </ScrollView>
  );
}
