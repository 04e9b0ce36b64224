import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { DashedCard } from '@/components/common/DashedCard';
import { IconTile } from '@/components/common/IconTile';
import { SignedImage } from '@/components/common/SignedImage';
import { Skeleton } from '@/components/common/Skeleton';
import { Touchable } from '@/components/common/Touchable';
import { MediaPreview } from '@/components/upload/MediaPreview';
import { PickFeedback } from '@/components/upload/PickFeedback';
import { radii, spacing } from '@/design/tokens';
import type { Pet } from '@/network/generated';

import { CoverSourceSheet } from './CoverSourceSheet';
import type { CoverChoice } from './useCoverChoice';

const COVER_HEIGHT = 160;

interface CoverFieldProps {
  pet?: Pet;
  choice: CoverChoice;
}

export function CoverField({ pet, choice }: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const albumImage = choice.albumPhoto ?? pet?.cover;
  const albumPreview = albumImage && <SignedImage image={albumImage} variant="preview" />;
  const preview = choice.newMedia ? <MediaPreview media={choice.newMedia} /> : albumPreview;

  const openSheet = (): void => setIsSheetOpen(true);

  function renderCover(): ReactElement {
    if (choice.selection.isPicking) {
      return <Skeleton height={COVER_HEIGHT} borderRadius={radii.card} />;
    }
    if (preview) {
      return (
        <FilledCover onPress={openSheet}>
          {preview}
          <Badge tone="surface" icon="camera" label={t('petForm.changeCover')} />
        </FilledCover>
      );
    }
    return (
      <EmptyCover aria-label={t('petForm.addCover')} onPress={openSheet}>
        <IconTile icon="camera-outline" size="dialog" />
        <AppText variant="bodyStrong" color="primary" align="center">
          {t('petForm.addCover')}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('petForm.coverHint')}
        </AppText>
      </EmptyCover>
    );
  }

  return (
    <>
      {renderCover()}
      <PickFeedback selection={choice.selection} />
      {isSheetOpen && (
        <CoverSourceSheet pet={pet} choice={choice} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const FilledCover = styled(Touchable)`
  aspect-ratio: 1.8;
  align-items: flex-end;
  justify-content: flex-end;
  padding: ${spacing.sm}px;
  overflow: hidden;
  border-radius: ${radii.card}px;
`;

const EmptyCover = styled(DashedCard)`
  min-height: ${COVER_HEIGHT}px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xxs}px;
  padding: ${spacing.md}px;
`;
