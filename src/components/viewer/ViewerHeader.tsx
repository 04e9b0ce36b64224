import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { VStack } from '@/components/common/stacks';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { PhotoDetailsSheet } from '@/components/photoActions/PhotoDetailsSheet';
import { COMPACT_FONT_SCALE, spacing } from '@/design/tokens';
import { formatAge, formatDate } from '@/i18n/formatters';
import type { Pet, Photo } from '@/network/generated';
import { goBack } from '@/services/navigation';

interface ViewerHeaderProps {
  pet: Pet;
  photo: Photo;
}

export function ViewerHeader({ pet, photo }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const age = formatAge(pet.birthday, photo.takenDate);
  return (
    <>
      <HeaderBar isTransparent>
        <IconButton icon="close" label={t('common.close')} variant="onMedia" onPress={goBack} />
        <Titles $fill>
          <AppText
            variant="bodyStrong"
            color="onMedia"
            role="heading"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatDate(photo.takenDate, 'long')}
          </AppText>
          {age !== null && (
            <AppText
              variant="caption"
              color="onMediaSecondary"
              align="center"
              numberOfLines={1}
              // A long name is shortened, and the age after it stays whole.
              ellipsizeMode="middle"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('viewer.age', { name: pet.name, age })}
            </AppText>
          )}
        </Titles>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('viewer.details.title')}
          variant="onMedia"
          onPress={() => setAreDetailsOpen(true)}
        />
      </HeaderBar>
      {areDetailsOpen && (
        <PhotoDetailsSheet pet={pet} photo={photo} onClose={() => setAreDetailsOpen(false)} />
      )}
    </>
  );
}

const Titles = styled(VStack)`
  padding-vertical: ${spacing.xs}px;
`;
