import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Sheet } from '@/components/common/Sheet';
import { HStack, VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/design/tokens';
import { groupConsecutive } from '@/domain/arrays';
import { useMonthListQuery, type PhotoFilter } from '@/hooks/album';
import { formatDate, formatNumber } from '@/i18n/formatters';

interface MonthSheetProps {
  petId: string;
  filter: PhotoFilter;
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({ petId, filter, onSelect, onClose }: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const monthsQuery = useMonthListQuery(petId, filter);

  function selectMonth(month: string): void {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={t('album.jump.title')} onClose={onClose}>
      <QueryBoundary query={monthsQuery} skeleton={<RowGroupSkeleton rowCount={3} />}>
        {(months) =>
          groupConsecutive(months, ({ month }) => month.slice(0, 4)).map(({ key: year, items }) => (
            <VStack key={year} $gap="xxs">
              <AppText variant="subheading" role="heading">
                {year}
              </AppText>
              <MonthGrid $wrap>
                {items.map(({ month, photoCount }) => (
                  <Cell
                    key={month}
                    aria-label={`${formatDate(month, 'monthAndYear')}, ${t('common.photoCount', { count: photoCount })}`}
                    onPress={() => selectMonth(month)}
                  >
                    <CellSurface $padding="xs" $align="center">
                      <AppText variant="bodyStrong" color="primary">
                        {formatDate(month, 'shortMonth')}
                      </AppText>
                      <AppText variant="small" color="secondaryText">
                        {formatNumber(photoCount)}
                      </AppText>
                    </CellSurface>
                  </Cell>
                ))}
              </MonthGrid>
            </VStack>
          ))
        }
      </QueryBoundary>
    </Sheet>
  );
}

const MonthGrid = styled(HStack)`
  margin: 0 -${spacing.xxs}px;
`;

const Cell = styled(Touchable)`
  min-width: 25%;
  padding: ${spacing.xxs}px;
`;

const CellSurface = styled(VStack)`
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
