import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { MessageState } from '@/components/common/MessageState';
import { PrintStack } from '@/components/common/PrintStack';
import { ScreenBody } from '@/components/common/ScreenBody';
import type { MediaSelection } from '@/hooks/useMediaSelection';
import type { Pet } from '@/network/generated';
import type { PickSource } from '@/platform/MediaPicker';

import { AudienceNotice } from './AudienceNotice';
import { PickFeedback } from './PickFeedback';
import { MAX_PICK_COUNT, PICK_SOURCE_ICONS } from './pickSources';

interface UploadPromptProps {
  pet: Pet;
  galleryId: string | null;
  selection: MediaSelection;
  onPick: (source: PickSource) => void;
}

/** Photo Upload before anything is picked. */
export function UploadPrompt({
  pet,
  galleryId,
  selection,
  onPick,
}: UploadPromptProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={t('upload.sources.library')}
        icon={PICK_SOURCE_ICONS.library}
        isBusy={selection.isPicking}
        onPress={() => onPick('library')}
      />
      <Button
        label={t('upload.sources.camera')}
        icon={PICK_SOURCE_ICONS.camera}
        variant="outlined"
        isDisabled={selection.isPicking}
        onPress={() => onPick('camera')}
      />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <PickFeedback selection={selection} />
      <MessageState
        illustration={<PrintStack />}
        title={t('upload.emptyTitle', { name: pet.name })}
        message={t('upload.emptyMessage', { max: MAX_PICK_COUNT })}
      />
      <AudienceNotice pet={pet} galleryId={galleryId} />
    </ScreenBody>
  );
}
