import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { HStack } from '@/components/common/stacks';
import { sizes } from '@/design/tokens';
import { useUploaderListQuery, type PhotoFilter } from '@/hooks/album';

const MEDIA_TYPE_OPTIONS = [undefined, 'jpg', 'video', 'live'] as const;

interface FilterSheetProps {
  petId: string;
  filter: PhotoFilter;
  onChange: (change: PhotoFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ petId, filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const uploadersQuery = useUploaderListQuery(petId, filter.asSeatId);
  const anyone = { id: undefined, displayName: t('album.search.anyone') };

  return (
    <Sheet
      title={t('album.search.filters')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Field label={t('album.search.type')}>
        <HStack role="radiogroup" aria-label={t('album.search.type')} $gap="xs" $wrap>
          {MEDIA_TYPE_OPTIONS.map((mediaType) => (
            <Chip
              key={mediaType ?? 'any'}
              label={mediaType ? t(`album.mediaTypes.${mediaType}`) : t('album.search.any')}
              isSelected={filter.mediaType === mediaType}
              onPress={() => onChange({ mediaType })}
            />
          ))}
        </HStack>
      </Field>
      <Field label={t('album.search.addedBy')}>
        <QueryBoundary query={uploadersQuery} skeleton={<Skeleton height={sizes.touchTarget} />}>
          {(uploaders) => (
            <HStack role="radiogroup" aria-label={t('album.search.addedBy')} $gap="xs" $wrap>
              {[anyone, ...uploaders].map(({ id, displayName }) => (
                <Chip
                  key={id ?? 'anyone'}
                  label={displayName}
                  isSelected={filter.uploaderId === id}
                  onPress={() => onChange({ uploaderId: id })}
                />
              ))}
            </HStack>
          )}
        </QueryBoundary>
      </Field>
    </Sheet>
  );
}
