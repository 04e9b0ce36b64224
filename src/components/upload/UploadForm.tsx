import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import { FieldRow } from '@/components/common/FieldRow';
import { Notice } from '@/components/common/Notice';
import { ScreenBody } from '@/components/common/ScreenBody';
import { TextField } from '@/components/common/TextField';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { GalleryField } from '@/components/galleries/GalleryField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaSelection } from '@/hooks/useMediaSelection';
import type { Pet } from '@/network/generated';
import type { PickSource } from '@/platform/MediaPicker';
import { MAX_CAPTION_LENGTH } from '@/validation/textSchemas';

import { AudienceNotice } from './AudienceNotice';
import { DraftPreview } from './DraftPreview';
import { DraftStrip } from './DraftStrip';
import { PickFeedback } from './PickFeedback';
import { MAX_PICK_COUNT } from './pickSources';
import { RefusalNotices } from './RefusalNotices';
import { UploadFooter } from './UploadFooter';
import { UploadPrompt } from './UploadPrompt';
import { useUploadDrafts } from './useUploadDrafts';

interface UploadFormProps {
  pet: Pet;
  initialGalleryId: string | null;
}

export function UploadForm({ pet, initialGalleryId }: UploadFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selection = useMediaSelection();
  const { drafts, isChecking, editDraft } = useUploadDrafts(pet, selection);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [galleryId, setGalleryId] = useState(initialGalleryId);
  const { discardDialog, allowExit } = useDiscardGuard(drafts.length > 0);
  const draft = drafts[selectedIndex] ?? drafts.at(-1);

  const { recoverMedia } = selection;
  useEffect(() => recoverMedia(MAX_PICK_COUNT), [recoverMedia]);

  function pickMedia(source: PickSource): void {
    // The first new file will have this index.
    setSelectedIndex(drafts.length);
    selection.pickMedia({ source, maxCount: MAX_PICK_COUNT - drafts.length, includesVideo: true });
  }

  function selectDraft(mediaId: string): void {
    setSelectedIndex(drafts.findIndex(({ media }) => media.id === mediaId));
  }

  function submitDrafts(): void {
    const acceptedDrafts = drafts.filter(({ refusal }) => !refusal);
    const invalidDraft = acceptedDrafts.find(({ captionError }) => captionError);
    if (invalidDraft) {
      selectDraft(invalidDraft.media.id);
      return;
    }
    selection.enqueueMedia(
      acceptedDrafts.map(({ media, caption }) => ({
        pet,
        media,
        caption: caption.trim() || undefined,
        galleryId: galleryId ?? undefined,
      })),
    );
    allowExit();
    router.dismissTo(`/pets/${pet.id}`);
  }

  if (!draft) {
    return (
      <UploadPrompt pet={pet} galleryId={galleryId} selection={selection} onPick={pickMedia} />
    );
  }
  return (
    <ScreenBody
      footer={
        <UploadFooter
          pet={pet}
          drafts={drafts}
          pendingImportCount={selection.pendingImportCount}
          isBusy={selection.isPicking || isChecking}
          onSubmit={submitDrafts}
        />
      }
    >
      <DraftPreview draft={draft} onRemove={() => selection.removeMedia(draft.media)} />
      <DraftStrip
        drafts={drafts}
        selectedId={draft.media.id}
        canPick={!selection.isPicking && drafts.length < MAX_PICK_COUNT}
        onSelect={selectDraft}
        onPick={pickMedia}
      />
      <PickFeedback selection={selection} />
      <RefusalNotices pet={pet} drafts={drafts} />
      <TextField
        label={t('common.fields.caption')}
        placeholder={t('upload.captionPlaceholder')}
        value={draft.caption}
        error={draft.captionError}
        characterLimit={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        onChangeText={(caption) => editDraft(draft.media.id, { caption })}
      />
      <FieldRow>
        <DateField
          label={t('common.fields.date')}
          value={draft.media.takenDate}
          onChange={(takenDate) => editDraft(draft.media.id, { takenDate })}
        />
        <GalleryField pet={pet} galleryId={galleryId} onChange={setGalleryId} />
      </FieldRow>
      <AudienceNotice pet={pet} galleryId={galleryId} />
      {!isOnline && <Notice icon="cloud-offline" tone="warning" message={t('upload.offline')} />}
      {discardDialog}
    </ScreenBody>
  );
}
