import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/TextField';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { COMPACT_FONT_SCALE, radii } from '@/design/tokens';
import { goBack } from '@/services/navigation';
import { MAX_CAPTION_LENGTH } from '@/validation/textSchemas';

interface SearchHeaderProps {
  text: string;
  hasFilters: boolean;
  onChangeText: (text: string) => void;
  onOpenFilters: () => void;
}

export function SearchHeader({
  text,
  hasFilters,
  onChangeText,
  onOpenFilters,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} variant="primary" onPress={goBack} />
      <SearchInput
        role="searchbox"
        aria-label={t('album.search.placeholder')}
        placeholder={t('album.search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_CAPTION_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <IconButton
        icon="options-outline"
        label={t(hasFilters ? 'album.search.activeFilters' : 'album.search.filters')}
        variant={hasFilters ? 'primary' : 'tinted'}
        onPress={onOpenFilters}
      />
    </HeaderBar>
  );
}

const SearchInput = styled(Input)`
  border: 1px solid ${({ theme }) => theme.colors.fieldBorder};
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
