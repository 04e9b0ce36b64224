import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { FieldRow } from '@/components/common/FieldRow';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { GalleryField } from '@/components/galleries/GalleryField';
import { useUpdatePhoto } from '@/hooks/photos';
import type { Pet, Photo } from '@/network/generated';
import { photoFormSchema } from '@/validation/albumSchemas';
import { MAX_CAPTION_LENGTH } from '@/validation/textSchemas';

interface EditPhotoSheetProps {
  pet: Pet;
  photo: Photo;
  onClose: () => void;
}

export function EditPhotoSheet({ pet, photo, onClose }: EditPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const updatePhoto = useUpdatePhoto(photo);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(photoFormSchema),
    defaultValues: {
      caption: photo.caption ?? '',
      takenDate: photo.takenDate,
      galleryId: photo.galleryId,
    },
  });
  const { field: takenDate } = useController({ control, name: 'takenDate' });
  const { field: galleryId } = useController({ control, name: 'galleryId' });
  const { isDirty, dirtyFields } = formState;

  const submitForm = handleSubmit((values) => {
    if (!isDirty) {
      onClose();
      return;
    }
    // The owner and the uploader can both edit, so an unchanged field must not overwrite the other's.
    const update = {
      caption: dirtyFields.caption ? values.caption : undefined,
      takenDate: dirtyFields.takenDate ? values.takenDate : undefined,
      galleryId: dirtyFields.galleryId ? values.galleryId : undefined,
    };
    updatePhoto.mutate(update, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={t('viewer.editTitle')}
      footer={
        <Button label={t('common.save')} isBusy={updatePhoto.isPending} onPress={submitForm} />
      }
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="caption"
        label={t('common.fields.caption')}
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
      />
      <FieldRow>
        <DateField
          label={t('common.fields.date')}
          value={takenDate.value}
          onChange={takenDate.onChange}
        />
        <GalleryField pet={pet} galleryId={galleryId.value} onChange={galleryId.onChange} />
      </FieldRow>
    </Sheet>
  );
}
