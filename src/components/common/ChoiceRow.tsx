import type { ReactElement } from 'react';

import { ChoiceMark } from './ChoiceMark';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  onPress,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} hasHaptic onPress={onPress}>
      <Row {...rowProps} accessory={<ChoiceMark isSelected={isSelected} size={24} />} />
    </Touchable>
  );
}
