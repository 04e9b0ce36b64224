import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Avatar } from '@/components/common/Avatar';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { PetCover } from '@/components/pets/PetCover';
import { radii, sizes } from '@/design/tokens';
import { usePetListQuery } from '@/hooks/pets';
import type { KeepGroup, KeepItem } from '@/network/generated';

interface KeepItemRowProps {
  group: KeepGroup;
  item: KeepItem;
  isSelected: boolean;
  /** False when the choice of pets makes this item's album read-only. */
  isPetKept: boolean;
  onPress: () => void;
}

export function KeepItemRow({
  group,
  item,
  isSelected,
  isPetKept,
  onPress,
}: KeepItemRowProps): ReactElement {
  const { t } = useTranslation();
  const pet = usePetListQuery().data?.find(({ id }) => id === item.petId);
  const personName = item.personName ?? '';
  const role = group.limit === 1 ? 'radio' : 'checkbox';

  if (group.kind === 'familySeats' || group.kind === 'friendsSeats') {
    return (
      <ChoiceRow
        role={role}
        leading={<Avatar name={personName} />}
        title={personName}
        subtitle={t(isPetKept ? 'billing.keep.album' : 'billing.keep.readOnlyAlbum', {
          name: item.petName,
        })}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }
  return (
    <ChoiceRow
      role={role}
      leading={
        <Thumbnail>{pet ? <PetCover pet={pet} /> : <Avatar name={item.petName} />}</Thumbnail>
      }
      title={item.petName}
      subtitle={
        group.kind === 'heldSeats'
          ? t('billing.keep.sharedBy', { name: personName })
          : pet && t('common.photoCount', { count: pet.photoCount })
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const Thumbnail = styled.View`
  width: ${sizes.iconTile}px;
  height: ${sizes.iconTile}px;
  overflow: hidden;
  border-radius: ${radii.field}px;
`;
