import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Icon } from '@/components/common/Icon';
import { radii, spacing } from '@/design/tokens';
import type { SelectionStore } from '@/stores/selectionStore';

interface SelectionMarkProps {
  selection: SelectionStore;
  isSelected: boolean;
}

/** A tile's check circle. It has its own subscription, so starting a selection re-renders no tile. */
export function SelectionMark({ selection, isSelected }: SelectionMarkProps): ReactElement | null {
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  if (!isSelecting) {
    return null;
  }
  return (
    <Circle $isSelected={isSelected}>
      {isSelected && <Icon name="checkmark-sharp" size={16} color="onHighlight" />}
    </Circle>
  );
}

const Circle = styled.View<{ $isSelected: boolean }>`
  width: ${spacing.lg}px;
  height: ${spacing.lg}px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme }) => theme.colors.onMedia};
  border-radius: ${radii.full}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'highlight' : 'lightScrim']};
`;
