import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { radii, spacing } from '@/design/tokens';

import { RegisterSheetContext } from './sheetContext';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  /** Replaces closing the sheet. */
  onPress?: () => void;
}

export function SheetBackdrop({ onPress, ...backdropProps }: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={onPress ? 0 : 'close'}
      onPress={onPress}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** VoiceOver skips only the siblings of a modal view, and the screen is this view's sibling. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const registerSheet = use(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
  return (
    <Container accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </Container>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Background style={style} />;
}

export function SheetHandle(): ReactElement {
  return <Handle />;
}

const Container = styled.View`
  pointer-events: box-none;
`;

const Background = styled.View`
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Handle = styled.View`
  width: ${spacing.xl}px;
  height: ${spacing.xxs}px;
  align-self: center;
  margin: ${spacing.sm}px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
