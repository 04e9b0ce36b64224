import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { spacing } from '@/design/tokens';

import { Chip } from './Chip';
import { ControlRow } from './ControlRow';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ControlRow>
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ControlRow>
    </View>
  );
}

const Segment = styled(Chip)`
  padding: ${spacing.xxs}px;
`;
