import type { ReactElement, ReactNode } from 'react';
import { css } from 'styled-components/native';

import type { ColorName } from '@/design/themes';
import { radii, sizes } from '@/design/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { HStack, VStack } from './stacks';

interface FieldProps {
  label: string;
  counter?: string;
  error?: string;
  children: ReactNode;
}

/** A label and a counter above a control, and its error below. */
export function Field({ label, counter, error, children }: FieldProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <VStack $gap="xs">
      <HStack $justify="space-between" $gap="xs">
        <AppText variant="captionStrong">{label}</AppText>
        <AppText
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          style={{ flexShrink: 0 }}
        >
          {counter}
        </AppText>
      </HStack>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </VStack>
  );
}

export interface FieldFrameProps {
  $hasError: boolean;
  $isFocused?: boolean;
}

function getBorderColor({ $hasError, $isFocused }: FieldFrameProps): ColorName {
  if ($hasError) {
    return 'danger';
  }
  return $isFocused ? 'primary' : 'fieldBorder';
}

// The padding shrinks as the border grows, so that focus does not move the content.
export const fieldFrame = css<FieldFrameProps>`
  min-height: ${sizes.field}px;
  flex-direction: row;
  align-items: center;
  padding: ${({ $isFocused }) => ($isFocused ? 0 : 1)}px;
  border-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-color: ${(props) => props.theme.colors[getBorderColor(props)]};
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
