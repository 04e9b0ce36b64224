import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { joinDetails } from '@/domain/text';
import { usePetListQuery } from '@/hooks/pets';

const ITEMS = [
  { name: 'contributions', icon: 'images-outline' },
  { name: 'seats', icon: 'people-outline' },
  { name: 'profile', icon: 'person-outline' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const { data: pets = [] } = usePetListQuery();
  const ownPetsText = pets
    .filter(({ role }) => role === 'owner')
    .map(({ name, photoCount }) => joinDetails(name, t('common.photoCount', { count: photoCount })))
    .join('\n');

  return (
    <RowGroup label={t('accountData.deletion.contents.title')}>
      <Row
        icon="paw-outline"
        title={t('accountData.deletion.contents.pets')}
        subtitle={ownPetsText || t('accountData.deletion.contents.petsDetail')}
      />
      {ITEMS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`accountData.deletion.contents.${name}`)}
          subtitle={t(`accountData.deletion.contents.${name}Detail`)}
        />
      ))}
    </RowGroup>
  );
}
