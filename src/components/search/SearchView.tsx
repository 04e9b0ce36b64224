import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MessageState } from '@/components/common/MessageState';
import { Screen } from '@/components/common/Screen';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { PhotoGrid } from '@/components/grid/PhotoGrid';
import { SelectionHeader } from '@/components/grid/SelectionHeader';
import type { PhotoFilter } from '@/hooks/album';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Pet } from '@/network/generated';
import { createSelectionStore } from '@/stores/selectionStore';

import { FilterSheet } from './FilterSheet';
import { SearchHeader } from './SearchHeader';

const DEBOUNCE_DELAY_MS = 250;

interface SearchViewProps {
  pet: Pet;
  asSeatId: string | undefined;
}

export function SearchView({ pet, asSeatId }: SearchViewProps): ReactElement {
  const { t } = useTranslation();
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [text, setText] = useState('');
  const [filterOptions, setFilterOptions] = useState<PhotoFilter>({});
  const search = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS) || undefined;
  const filter = useMemo(
    () => ({ ...filterOptions, search, asSeatId }),
    [filterOptions, search, asSeatId],
  );

  /** A changed search starts at its newest match, not at the month of an earlier jump. */
  function updateFilterOptions(change: PhotoFilter): void {
    setFilterOptions({ ...filterOptions, month: undefined, ...change });
  }

  function updateText(newText: string): void {
    setText(newText);
    if (filterOptions.month) {
      updateFilterOptions({ month: undefined });
    }
  }

  function clearSearch(): void {
    setText('');
    setFilterOptions({});
  }

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <SearchHeader
          text={text}
          hasFilters={Boolean(filterOptions.mediaType ?? filterOptions.uploaderId)}
          onChangeText={updateText}
          onOpenFilters={() => setIsFilterSheetOpen(true)}
        />
      )}
      <PhotoGrid
        key={search}
        pet={pet}
        filter={filter}
        selection={selection}
        isSelectable={!pet.isDemo && !asSeatId}
        emptyState={
          <MessageState
            illustration={<SpotIllustration name="fullMoon" />}
            title={t('album.search.emptyTitle')}
            message={t('album.search.emptyMessage')}
            action={{ label: t('album.search.clear'), onPress: clearSearch }}
          />
        }
        onJumpToMonth={(month) => updateFilterOptions({ month })}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          petId={pet.id}
          filter={filter}
          onChange={updateFilterOptions}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
