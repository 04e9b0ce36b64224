import type { ReactElement, ReactNode } from 'react';

import { useLayoutTraits } from '@/hooks/useLayoutTraits';

import { AppText } from './AppText';
import { VStack } from './stacks';

interface FormIntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Heads a short form. It omits the illustration where that would push the fields under the keyboard. */
export function FormIntro({ illustration, title, message }: FormIntroProps): ReactElement {
  const { isShort, hasLargeText } = useLayoutTraits();
  const isCompact = isShort || hasLargeText;
  return (
    <VStack $gap="md" $align="center" $padding={isCompact ? 'xs' : 'lg'}>
      {!isCompact && illustration}
      <VStack $gap="xs">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </VStack>
    </VStack>
  );
}
