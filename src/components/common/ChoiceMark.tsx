import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface ChoiceMarkProps {
  isSelected: boolean;
  size: number;
}

export function ChoiceMark({ isSelected, size }: ChoiceMarkProps): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={size} />
  ) : (
    <Icon name="ellipse-outline" size={size} color="fieldBorder" />
  );
}
