import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { HStack } from '@/components/common/stacks';
import { radii, spacing } from '@/design/tokens';

import { MediaPreview } from './MediaPreview';
import type { UploadDraft } from './useUploadDrafts';

interface DraftPreviewProps {
  draft: UploadDraft;
  onRemove: () => void;
}

export function DraftPreview({ draft, onRemove }: DraftPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { mediaType } = draft.media;
  return (
    <Frame>
      <MediaPreview media={draft.media} />
      <HStack $fill $wrap $gap="xs" $padding="xxs">
        {mediaType !== 'jpg' && (
          <Badge
            tone="scrim"
            icon={mediaType === 'video' ? 'play' : 'radio-button-on'}
            label={t(`album.mediaTypes.${mediaType}`)}
          />
        )}
        {draft.refusal !== undefined && (
          <Badge tone="danger" icon="alert-circle" label={t('upload.refused')} />
        )}
      </HStack>
      <ButtonScrim>
        <IconButton
          icon="trash-outline"
          variant="onMedia"
          label={t('upload.remove')}
          onPress={onRemove}
        />
      </ButtonScrim>
    </Frame>
  );
}

const Frame = styled.View`
  aspect-ratio: 1.6;
  flex-direction: row;
  align-items: flex-start;
  padding: ${spacing.xs}px;
  overflow: hidden;
  border-radius: ${radii.card}px;
`;

const ButtonScrim = styled.View`
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
