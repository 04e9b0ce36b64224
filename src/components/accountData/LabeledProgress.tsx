import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { VStack } from '@/components/common/stacks';

interface LabeledProgressProps {
  label: string;
  progress: number;
}

export function LabeledProgress({ label, progress }: LabeledProgressProps): ReactElement {
  return (
    <VStack $gap="xs">
      <AppText variant="captionStrong" aria-hidden>
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </VStack>
  );
}
