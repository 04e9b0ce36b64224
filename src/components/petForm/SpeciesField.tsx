import { selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { speciesIllustrations } from '@/components/pets/speciesIllustrations';
import { radii, spacing } from '@/design/tokens';
import type { Species } from '@/network/generated';
import { SPECIES, type PetFormValues } from '@/validation/petSchemas';

interface SpeciesFieldProps {
  control: Control<PetFormValues>;
}

export function SpeciesField({ control }: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'species' });

  function selectSpecies(species: Species): void {
    void selectionAsync();
    field.onChange(species);
  }

  function renderOption(species: Species): ReactElement {
    const isSelected = species === field.value;
    return (
      <Option
        key={species}
        role="radio"
        aria-checked={isSelected}
        $isSelected={isSelected}
        onPress={() => selectSpecies(species)}
      >
        <Illustration source={speciesIllustrations[species].wide} accessibilityLabel="" />
        <OptionLabel>
          <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
            {t(`petForm.speciesNames.${species}`)}
          </AppText>
          {isSelected ? (
            <Icon name="checkmark-circle" size={22} />
          ) : (
            <Icon name="ellipse-outline" size={22} color="fieldBorder" />
          )}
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
