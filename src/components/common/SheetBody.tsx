import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { spacing } from '@/design/tokens';

import { PinnedFooter } from './PinnedFooter';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface SheetBodyProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet's scrolling content and its pinned footer. */
export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollRef, contentRef);

  // The sheet takes its height from the scrolling content, so the footer lies over padding in it.
  // With the keyboard open it goes below the scroll view instead, clear of the focused field.
  return (
    <>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <Content ref={contentRef} $bottomInset={footer ? footerHeight : insets.bottom}>
          {children}
        </Content>
      </BottomSheetScrollView>
      {footer ? (
        <PinnedFooter
          onHeightChange={setFooterHeight}
          style={{ marginTop: isKeyboardVisible ? 0 : -footerHeight }}
        >
          {footer}
        </PinnedFooter>
      ) : null}
    </>
  );
}

const Content = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.md}px;
  padding: 0 ${spacing.md}px ${({ $bottomInset }) => $bottomInset + spacing.md}px;
`;
