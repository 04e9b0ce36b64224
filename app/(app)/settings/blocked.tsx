import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/navigation/StackHeader';
import { BlockList } from '@/components/reports/BlockList';
import { UnblockDialog } from '@/components/reports/UnblockDialog';
import { useBlockListQuery } from '@/hooks/blocks';
import type { Block } from '@/network/generated';

export default function BlockListScreen(): ReactElement {
  const { t } = useTranslation();
  const blocksQuery = useBlockListQuery();
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);
  return (
    <Screen>
      <StackHeader title={t('reports.blocked.title')} />
      <ScreenBody onRefresh={blocksQuery.refetch}>
        <QueryBoundary query={blocksQuery} skeleton={<RowGroupSkeleton rowCount={3} />}>
          {(blocks) => <BlockList blocks={blocks} onSelect={setSelectedBlock} />}
        </QueryBoundary>
      </ScreenBody>
      {selectedBlock && (
        <UnblockDialog block={selectedBlock} onClose={() => setSelectedBlock(null)} />
      )}
    </Screen>
  );
}
