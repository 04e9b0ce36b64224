import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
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
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="fieldBorder" />
  );
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={handlePress}>
      <Row {...rowProps} accessory={mark} />
    </Touchable>
  );
}
