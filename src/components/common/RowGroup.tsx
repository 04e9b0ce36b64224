import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { VStack } from './stacks';

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

export function RowGroup({ label, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <VStack $gap="xs">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </VStack>
  );
}
