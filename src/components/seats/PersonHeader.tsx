import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { HStack, VStack } from '@/components/common/stacks';

interface PersonHeaderProps {
  name: string;
  title?: string;
  subtitle: string;
  badge: ReactNode;
}

/** The header of a sheet about a seat, from the owner's side or the holder's. */
export function PersonHeader({
  name,
  title = name,
  subtitle,
  badge,
}: PersonHeaderProps): ReactElement {
  return (
    <HStack $gap="sm">
      <Avatar name={name} />
      <VStack $fill>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </VStack>
      {badge}
    </HStack>
  );
}
