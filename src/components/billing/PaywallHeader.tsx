import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { radii, spacing } from '@/design/tokens';
import { goBack } from '@/services/navigation';

/** Continues the hero behind the status bar, and keeps the close button over the scrolling content. */
export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <LightStatusBar />
      <BrandFill style={{ height: insets.top }} />
      <CloseSlot style={{ top: insets.top + spacing.sm }}>
        <IconButton icon="close" label={t('common.close')} variant="onMedia" onPress={goBack} />
      </CloseSlot>
    </>
  );
}

const BrandFill = styled.View`
  background-color: ${({ theme }) => theme.colors.brand};
`;

const CloseSlot = styled(BrandFill)`
  position: absolute;
  left: ${spacing.md}px;
  z-index: 1;
  border-radius: ${radii.full}px;
`;
