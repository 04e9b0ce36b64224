import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { HStack, VStack } from '@/components/common/stacks';
import { getKeptIds, toggleKeptId } from '@/domain/keepSelection';
import type { KeepGroup, KeepSelection } from '@/network/generated';

import { KeepItemRow } from './KeepItemRow';

interface KeepGroupSectionProps {
  group: KeepGroup;
  selection: KeepSelection;
  onChange: (selection: KeepSelection) => void;
}

export function KeepGroupSection({
  group,
  selection,
  onChange,
}: KeepGroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`billing.keep.groups.${group.kind}`);
  const keptIds = getKeptIds(group, selection);
  const missingCount = group.limit - keptIds.length;

  function describeProgress(): string {
    if (missingCount === 0) {
      return t('billing.keep.complete', { count: group.limit });
    }
    return missingCount > 0
      ? t('billing.keep.missing', { count: missingCount })
      : t('billing.keep.excess', { count: -missingCount });
  }

  return (
    <VStack $gap="xs" role={group.limit === 1 ? 'radiogroup' : 'group'} aria-label={label}>
      <HStack $gap="xs" $justify="space-between" aria-live="polite">
        <SectionLabel>{label}</SectionLabel>
        <Badge label={describeProgress()} tone={missingCount === 0 ? 'primary' : 'warning'} />
      </HStack>
      <RowGroup>
        {group.items.map((item) => (
          <KeepItemRow
            key={item.id}
            group={group}
            item={item}
            isSelected={keptIds.includes(item.id)}
            isPetKept={selection.pets?.includes(item.petId) ?? true}
            onPress={() => onChange(toggleKeptId(group, selection, item.id))}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
