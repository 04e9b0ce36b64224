import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Keeps the field's label, and some of the content before it, in view. */
const TOP_MARGIN = 96;

/** A tall sheet shrinks above the keyboard, and iOS leaves its focused input out of view. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Pick<BottomSheetScrollViewMethods, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
