import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormTextField';
import { MAX_BREED_LENGTH, type PetFormValues } from '@/validation/petSchemas';
import { MAX_NAME_LENGTH } from '@/validation/textSchemas';

import { PetDateFields } from './PetDateFields';
import { SpeciesField } from './SpeciesField';

interface PetFieldsProps {
  control: Control<PetFormValues>;
}

export function PetFields({ control }: PetFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SpeciesField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('common.fields.name')}
        placeholder={t('petForm.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="breed"
        label={t('petForm.breed')}
        placeholder={t('petForm.breedPlaceholder')}
        characterLimit={MAX_BREED_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PetDateFields control={control} />
    </>
  );
}
