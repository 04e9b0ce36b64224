import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { HStack, VStack } from '@/components/common/stacks';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';

interface PersonHeaderProps {
  name: string;
  title?: string;
  /** One line each. Absent ones are skipped. */
  details: (string | null | undefined)[];
  badge: ReactNode;
}

/** The header of a sheet about a seat. The badge wraps under a long title. */
export function PersonHeader({
  name,
  title = name,
  details,
  badge,
}: PersonHeaderProps): ReactElement {
  const { hasLargeText } = useLayoutTraits();
  return (
    <HStack $gap="sm" $align="flex-start">
      {!hasLargeText && <Avatar name={name} />}
      <HStack $fill $wrap $gap="xs" $justify="space-between">
        <VStack style={{ flexShrink: 1 }}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {details.filter(Boolean).map((detail) => (
            <AppText key={detail} variant="caption" color="secondaryText">
              {detail}
            </AppText>
          ))}
        </VStack>
        {badge}
      </HStack>
    </HStack>
  );
}
