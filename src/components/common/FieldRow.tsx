import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { HStack, VStack } from './stacks';

/** Fits a date and its calendar icon. */
const MIN_FIELD_WIDTH = 156;

interface FieldRowProps {
  children: ReactNode;
}

/** Fields of equal width side by side. They stack on a narrow screen or with large text. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: MIN_FIELD_WIDTH * fontScale, flexShrink: 1 };
  return (
    <HStack $gap="sm" $align="flex-start" $wrap>
      {Children.map(children, (child) => (
        <VStack $grow style={cellStyle}>
          {child}
        </VStack>
      ))}
    </HStack>
  );
}
