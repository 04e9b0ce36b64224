import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { MAX_FONT_SCALE, spacing, typography } from '@/design/tokens';
import { countCharacters } from '@/domain/text';

import { Field, fieldFrame, type FieldFrameProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './sheetContext';
import { VStack } from './stacks';

const MULTILINE_MIN_HEIGHT = 88;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; validation refuses it. */
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  icon,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = use(IsInSheetContext);
  const counter = characterLimit
    ? `${countCharacters(inputProps.value)} / ${characterLimit}`
    : undefined;

  return (
    <Field label={label} counter={counter} error={error}>
      <Frame $hasError={error !== undefined} $isFocused={isFocused}>
        <Input
          as={isInSheet ? BottomSheetTextInput : TextInput}
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // iOS brings the caret above the keyboard only if the field itself does not scroll.
          scrollEnabled={!inputProps.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {icon && (
          <VStack $padding="sm">
            <Icon name={icon} color="secondaryText" />
          </VStack>
        )}
      </Frame>
    </Field>
  );
}

const Frame = styled.View<FieldFrameProps>`
  ${fieldFrame}
`;

export const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? MULTILINE_MIN_HEIGHT : 0)}px;
  padding: ${spacing.sm}px 14px;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${typography.input.fontFamily};
  font-size: ${typography.input.fontSize}px;
`;
