import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { HStack, VStack } from './stacks';

const MIN_BUTTON_WIDTH = 130;

interface ControlRowProps {
  minItemWidth?: number;
  children: ReactNode;
}

/** Controls of equal width side by side. They stack on a narrow screen or with large text. */
export function ControlRow({
  minItemWidth = MIN_BUTTON_WIDTH,
  children,
}: ControlRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: minItemWidth * fontScale, flexShrink: 1 };
  return (
    <HStack $gap="sm" $align="flex-start" $wrap>
      {Children.map(
        children,
        (child) =>
          child && (
            <VStack $grow style={cellStyle}>
              {child}
            </VStack>
          ),
      )}
    </HStack>
  );
}
