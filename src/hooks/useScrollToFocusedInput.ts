import { type RefObject, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Room below a focused input for its hint or error. */
export const FOCUSED_INPUT_MARGIN = 48;

interface ScrollBindings {
  scrollRef: RefObject<ScrollView | null>;
  /** For the only child of the scroll view. */
  contentRef: RefObject<View | null>;
  onScrollViewLayout: (event: LayoutChangeEvent) => void;
}

/** Reveals the focused input after the keyboard has shortened its scroll view. iOS does not do this itself. */
export function useScrollToFocusedInput(isEnabled: boolean): ScrollBindings {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y, _width, height) => {
            const overflow = y + height + FOCUSED_INPUT_MARGIN - viewportHeight.current;
            scrollRef.current?.scrollTo({ y: Math.max(0, overflow) });
          },
        );
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function onScrollViewLayout(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
  }

  return { scrollRef, contentRef, onScrollViewLayout };
}
