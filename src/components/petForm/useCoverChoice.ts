import { useState } from 'react';

import type { ImportedMedia } from '@/domain/media/importedMedia';
import { useMediaSelection, type MediaSelection } from '@/hooks/useMediaSelection';
import type { Pet, Photo } from '@/network/generated';
import type { PickSource } from '@/platform/MediaPicker';

/** At most one of `newMedia` and `albumPhoto` is set. With neither, the cover stays as it is. */
export interface CoverChoice {
  newMedia?: ImportedMedia;
  albumPhoto?: Photo;
  hasChanged: boolean;
  selection: MediaSelection;
  pickNewMedia: (source: PickSource) => void;
  /** Without a photo, undoes the choice. */
  setAlbumPhoto: (photo?: Photo) => void;
  enqueueNewMedia: (pet: Pet) => void;
}

export function useCoverChoice(): CoverChoice {
  const selection = useMediaSelection();
  const [albumPhoto, setAlbumPhoto] = useState<Photo>();
  const newMedia = selection.mediaList.at(-1);

  return {
    newMedia,
    albumPhoto: newMedia ? undefined : albumPhoto,
    hasChanged: newMedia !== undefined || albumPhoto !== undefined,
    selection,
    pickNewMedia: (source) => selection.pickMedia({ source, maxCount: 1, includesVideo: false }),
    setAlbumPhoto(photo) {
      selection.mediaList.forEach(selection.removeMedia);
      setAlbumPhoto(photo);
    },
    // The pet is saved first, so a failed cover is retried from the queue like any other upload.
    enqueueNewMedia(pet) {
      if (newMedia) {
        selection.enqueueMedia([{ pet, media: newMedia, isCover: true }]);
      }
    },
  };
}
