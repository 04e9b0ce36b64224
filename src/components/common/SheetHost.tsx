import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { RegisterSheetContext } from './sheetContext';
import { VStack } from './stacks';

interface SheetHostProps {
  children: ReactNode;
}

/** Draws a screen's sheets over it, and hides the screen from TalkBack while one is open. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <VStack
          $fill
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </VStack>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
