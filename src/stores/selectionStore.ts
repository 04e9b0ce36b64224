import { createStore, type StoreApi } from 'zustand';

/** The most photos that the server accepts in one bulk action. */
export const MAX_SELECTION_SIZE = 200;

interface SelectionState {
  isSelecting: boolean;
  selectedIds: string[];
  startSelection: () => void;
  endSelection: () => void;
  /** Returns false if the selection is full. */
  togglePhoto: (photoId: string) => boolean;
  /** Deselects every photo that is not in `photoIds`. */
  retainPhotos: (photoIds: string[]) => void;
}

export type SelectionStore = StoreApi<SelectionState>;

/** One store per grid. Each tile subscribes to its own id, so a toggle re-renders only that tile. */
export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    isSelecting: false,
    selectedIds: [],
    startSelection: () => set({ isSelecting: true }),
    endSelection: () => set({ isSelecting: false, selectedIds: [] }),
    togglePhoto(photoId) {
      const currentIds = get().selectedIds;
      const selectedIds = currentIds.includes(photoId)
        ? currentIds.filter((id) => id !== photoId)
        : [...currentIds, photoId];
      if (selectedIds.length > MAX_SELECTION_SIZE) {
        return false;
      }
      set({ isSelecting: true, selectedIds });
      return true;
    },
    retainPhotos: (photoIds) =>
      set({ selectedIds: get().selectedIds.filter((id) => photoIds.includes(id)) }),
  }));
}
