import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Chip } from './Chip';
import { HStack } from './stacks';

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
    <HStack role="radiogroup" aria-label={label} $gap="xs" $align="stretch">
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HStack>
  );
}

const Segment = styled(Chip)`
  flex: 1;
`;
