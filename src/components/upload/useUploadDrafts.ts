import { useState } from 'react';

import type { ImportedMedia } from '@/domain/media/importedMedia';
import { useBatchCheckQuery } from '@/hooks/uploads';
import type { MediaSelection } from '@/hooks/useMediaSelection';
import type { Pet } from '@/network/generated';
import type { CheckedMedia } from '@/services/upload/uploadCheck';
import { createTextSchema, MAX_CAPTION_LENGTH } from '@/validation/textSchemas';

const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

interface DraftEdit {
  caption?: string;
  takenDate?: string;
}

/** A picked file with the user's edits and the result of its upload check. */
export interface UploadDraft extends CheckedMedia {
  caption: string;
  captionError?: string;
  isReducedToStill: boolean;
}

interface UploadDrafts {
  drafts: UploadDraft[];
  isChecking: boolean;
  editDraft: (mediaId: string, edit: DraftEdit) => void;
}

/** Without a result, as when offline, a file counts as accepted and the queue checks it later. */
function createDraft(
  pickedMedia: ImportedMedia,
  { media, refusal }: CheckedMedia = { media: pickedMedia },
  { caption = '', takenDate = pickedMedia.takenDate }: DraftEdit = {},
): UploadDraft {
  const takenTime = takenDate === media.takenDate ? media.takenTime : undefined;
  return {
    media: { ...media, takenDate, takenTime },
    refusal,
    caption,
    captionError: captionSchema.safeParse(caption).error?.issues[0]?.message,
    isReducedToStill: media.mediaType !== pickedMedia.mediaType,
  };
}

export function useUploadDrafts(pet: Pet, { mediaList, isPicking }: MediaSelection): UploadDrafts {
  const [editsByMediaId, setEditsByMediaId] = useState<Record<string, DraftEdit>>({});
  const checkQuery = useBatchCheckQuery(pet, mediaList, !isPicking);
  const resultsByMediaId = new Map(checkQuery.data?.map((result) => [result.media.id, result]));

  return {
    drafts: mediaList.map((media) =>
      createDraft(media, resultsByMediaId.get(media.id), editsByMediaId[media.id]),
    ),
    isChecking: checkQuery.isFetching,
    editDraft: (mediaId, edit) =>
      setEditsByMediaId((edits) => ({ ...edits, [mediaId]: { ...edits[mediaId], ...edit } })),
  };
}
