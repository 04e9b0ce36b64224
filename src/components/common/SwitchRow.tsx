import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

const DISABLED_STYLE = { opacity: 0.55 };

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      style={isDisabled && DISABLED_STYLE}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} accessory={<Toggle isOn={isOn} />} />
    </Touchable>
  );
}
