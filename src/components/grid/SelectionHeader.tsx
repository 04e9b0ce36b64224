import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StackHeader } from '@/components/navigation/StackHeader';
import { useBackButton } from '@/hooks/useBackButton';
import type { SelectionStore } from '@/stores/selectionStore';

interface SelectionHeaderProps {
  selection: SelectionStore;
}

export function SelectionHeader({ selection }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIds, endSelection } = useStore(selection);
  const count = selectedIds.length;
  useBackButton(endSelection);
  return (
    <StackHeader
      title={count > 0 ? t('album.selection.count', { count }) : t('album.selection.start')}
      exit="close"
      onExit={endSelection}
    />
  );
}
