import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { HStack, VStack } from '@/components/common/stacks';
import { useSaveGallery } from '@/hooks/galleries';
import type { Gallery, Pet } from '@/network/generated';
import { galleryFormSchema } from '@/validation/albumSchemas';
import { MAX_NAME_LENGTH } from '@/validation/textSchemas';

import { DeleteGalleryDialog } from './DeleteGalleryDialog';
import { PalettePicker } from './PalettePicker';

const AUDIENCES = ['everyone', 'family'] as const;

interface GallerySheetProps {
  pet: Pet;
  /** Undefined creates a gallery. */
  gallery?: Gallery;
  /** The alternatives to dragging. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onClose: () => void;
}

export function GallerySheet({
  pet,
  gallery,
  onMoveUp,
  onMoveDown,
  onClose,
}: GallerySheetProps): ReactElement {
  const { t } = useTranslation();
  const saveGallery = useSaveGallery(pet.id, gallery?.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(galleryFormSchema),
    defaultValues: {
      name: gallery?.name ?? '',
      audience: gallery?.audience ?? 'everyone',
      palette: gallery?.palette ?? 'teal',
    },
  });
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: palette } = useController({ control, name: 'palette' });
  const submitForm = handleSubmit((values) => saveGallery.mutate(values, { onSuccess: onClose }));
  const title = t(gallery ? 'galleries.edit' : 'galleries.create');

  const header = (
    <HStack $gap="xs">
      <VStack $fill>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </VStack>
      {onMoveUp && <IconButton icon="arrow-up" label={t('galleries.moveUp')} onPress={onMoveUp} />}
      {onMoveDown && (
        <IconButton icon="arrow-down" label={t('galleries.moveDown')} onPress={onMoveDown} />
      )}
    </HStack>
  );

  return (
    <>
      <Sheet
        title={title}
        header={header}
        footer={
          <Button label={t('common.save')} isBusy={saveGallery.isPending} onPress={submitForm} />
        }
        hasUnsavedChanges={formState.isDirty}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('common.fields.name')}
          placeholder={t('galleries.namePlaceholder')}
          characterLimit={MAX_NAME_LENGTH}
          readOnly={!pet.capabilities.edit}
        />
        <SegmentedControl
          label={t('galleries.audience')}
          options={AUDIENCES.map((value) => ({ value, label: t(`galleries.audiences.${value}`) }))}
          value={audience.value}
          onChange={audience.onChange}
        />
        {pet.capabilities.edit && (
          <PalettePicker
            value={palette.value}
            savedValue={gallery?.palette}
            onChange={palette.onChange}
          />
        )}

        {gallery && (
          <Button
            label={t('galleries.delete')}
            icon="trash-outline"
            variant="dangerText"
            shape="compact"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Sheet>
      {gallery && isConfirmingDeletion && (
        <DeleteGalleryDialog
          gallery={gallery}
          onDeleted={onClose}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
