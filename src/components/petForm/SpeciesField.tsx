import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { ChoiceMark } from '@/components/common/ChoiceMark';
import { Field } from '@/components/common/Field';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { SPECIES_ILLUSTRATIONS } from '@/components/pets/speciesIllustrations';
import { radii, spacing } from '@/design/tokens';
import type { Species } from '@/network/generated';
import { SPECIES, type PetFormValues } from '@/validation/petSchemas';

interface SpeciesFieldProps {
  control: Control<PetFormValues>;
}

export function SpeciesField({ control }: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'species' });

  function renderOption(species: Species): ReactElement {
    const isSelected = species === field.value;
    return (
      <Option
        key={species}
        role="radio"
        aria-checked={isSelected}
        $isSelected={isSelected}
        hasHaptic
        onPress={() => field.onChange(species)}
      >
        <Illustration source={SPECIES_ILLUSTRATIONS[species]} accessibilityLabel="" />
        <OptionLabel>
          <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
            {t(`petForm.speciesNames.${species}`)}
          </AppText>
          <ChoiceMark isSelected={isSelected} size={22} />
        </OptionLabel>
      </Option>
    );
  }

  return (
    <Field label={t('petForm.species')} error={fieldState.error?.message}>
      <HStack role="radiogroup" aria-label={t('petForm.species')} $gap="sm" $align="stretch">
        {SPECIES.map(renderOption)}
      </HStack>
    </Field>
  );
}

const Option = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  overflow: hidden;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'divider']};
  border-radius: ${radii.card}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primaryTint' : 'surface']};
`;

const Illustration = styled(Image)`
  aspect-ratio: 1.8;
`;

const OptionLabel = styled(HStack)`
  justify-content: space-between;
  padding: ${spacing.xs}px ${spacing.sm}px;
`;
