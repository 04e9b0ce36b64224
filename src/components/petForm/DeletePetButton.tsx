import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useDeletePet } from '@/hooks/pets';
import type { Pet } from '@/network/generated';
import { exitAlbum } from '@/services/revocation';
import { showToast } from '@/services/toasts';

interface DeletePetButtonProps {
  pet: Pet;
  /** Runs before the app leaves for My Pets. */
  onDeleted: () => void;
}

export function DeletePetButton({ pet, onDeleted }: DeletePetButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePet = useDeletePet(pet.id);
  const messageParts = [
    t('petForm.delete.photos', { count: pet.photoCount + pet.pendingPhotoCount }),
    pet.holderCount && t('petForm.delete.holders', { count: pet.holderCount }),
    t('petForm.delete.permanent'),
  ];

  function confirmDeletion(): void {
    deletePet.mutate(undefined, {
      onSuccess() {
        onDeleted();
        exitAlbum(pet.id);
        showToast(t('petForm.delete.done', { name: pet.name }));
      },
      // The dialog would cover the error toast.
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Button
        label={t('petForm.delete.action')}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('petForm.delete.title', { name: pet.name })}
          message={messageParts.filter(Boolean).join(' ')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deletePet.isPending}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
