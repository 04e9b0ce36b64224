import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Field, fieldFrame, type FieldFrameProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  /** A second control that replaces the icon, such as a clear button. */
  action?: ReactNode;
  error?: string;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  action,
  error,
  onPress,
}: SelectFieldProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error}>
      <Frame $hasError={error !== undefined}>
        <Trigger aria-label={`${label}: ${value ?? placeholder}`} onPress={handlePress}>
          <AppText variant="input" color={value ? 'text' : 'secondaryText'} numberOfLines={1}>
            {value ?? placeholder}
          </AppText>
          {!action && <Icon name={icon} size={18} color="secondaryText" />}
        </Trigger>
        {action}
      </Frame>
    </Field>
  );
}

const Frame = styled.View<FieldFrameProps>`
  ${fieldFrame}
`;

const Trigger = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.xxs}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.sm}px 14px;
`;
