import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { fieldFrame, type FieldFrameProps } from '@/components/common/Field';
import { HStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE } from '@/design/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  isEditable: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that autofill, paste and backspace work as usual. */
export function CodeInput({ value, hasError, isEditable, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <HStack $gap="xs" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            $hasError={hasError}
            $isFocused={isFocused && isEditable && index === value.length}
          >
            <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </AppText>
          </DigitBox>
        ))}
      </HStack>
      <InvisibleInput
        aria-label={t('auth.code')}
        value={value}
        readOnly={!isEditable}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const DigitBox = styled.View<FieldFrameProps>`
  ${fieldFrame}
  flex: 1;
  height: 60px;
  justify-content: center;
`;

// iOS delivers no touches to a view whose opacity is 0.01 or less. The opacity also hides the
// caret, because `caretHidden` would remove the Paste menu.
const InvisibleInput = styled.TextInput`
  opacity: 0.02;
  color: transparent;
`;
