import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { MessageState } from '@/components/common/MessageState';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { useIsSuspended } from '@/hooks/account';
import { formatDate } from '@/i18n/formatters';
import type { Block } from '@/network/generated';

interface BlockListProps {
  blocks: Block[];
  onSelect: (block: Block) => void;
}

export function BlockList({ blocks, onSelect }: BlockListProps): ReactElement {
  const { t } = useTranslation();
  const canUnblock = !useIsSuspended();
  if (blocks.length === 0) {
    return (
      <MessageState
        icon="people-outline"
        title={t('reports.blocked.emptyTitle')}
        message={t('reports.blocked.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppText color="secondaryText">{t('reports.blocked.hint')}</AppText>
      <RowGroup>
        {blocks.map((block) => (
          <Row
            key={block.id}
            leading={<Avatar name={block.displayName} />}
            title={block.displayName}
            subtitle={t('reports.blocked.since', { date: formatDate(block.createdAt, 'medium') })}
            badge={canUnblock && <Badge label={t('reports.unblock.confirm')} />}
            onPress={canUnblock ? () => onSelect(block) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
