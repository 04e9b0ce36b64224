import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { HolderMenuSheet } from '@/components/seats/HolderMenuSheet';
import { COMPACT_FONT_SCALE, spacing } from '@/design/tokens';
import type { Pet } from '@/network/generated';
import { goBack } from '@/services/navigation';

interface AlbumHeaderProps {
  pet: Pet;
  asSeatId: string | undefined;
  /** From 0, floating over the cover, to 1, a compact bar with the pet's name. */
  collapseProgress: SharedValue<number>;
  isCollapsed: boolean;
}

export function AlbumHeader({
  pet,
  asSeatId,
  collapseProgress,
  isCollapsed,
}: AlbumHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: collapseProgress.get() }));

  return (
    <View>
      {!isCollapsed && <LightStatusBar />}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }, fadeStyle]}
      />
      <HeaderBar isTransparent>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant={isCollapsed ? 'primary' : 'outlined'}
          onPress={goBack}
        />
        <Animated.View style={[{ flex: 1, marginLeft: spacing.xxs }, fadeStyle]}>
          {isCollapsed && (
            <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {pet.name}
            </AppText>
          )}
        </Animated.View>
        <IconButton
          icon="search"
          label={t('album.search.open')}
          variant="outlined"
          onPress={() =>
            router.navigate({ pathname: '/pets/[id]/search', params: { id: pet.id, asSeatId } })
          }
        />
        {pet.capabilities.manage && (
          <HeaderAction
            icon="pencil"
            label={t('common.edit')}
            variant="primary"
            onPress={() => router.navigate(`/pets/${pet.id}/edit`)}
          />
        )}
        {pet.capabilities.leave && !asSeatId && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('album.options')}
            variant="outlined"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </HeaderBar>
      {isMenuOpen && <HolderMenuSheet pet={pet} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
