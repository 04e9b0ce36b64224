import { setStringAsync } from 'expo-clipboard';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ControlRow } from '@/components/common/ControlRow';
import { ScreenBody } from '@/components/common/ScreenBody';
import { PushPrompt } from '@/components/inbox/PushPrompt';
import { lightTheme } from '@/design/themes';
import { radii, spacing } from '@/design/tokens';
import { formatInviteCode } from '@/domain/inviteCodes';
import { useShareQrImage } from '@/hooks/invites';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { formatDate } from '@/i18n/formatters';
import type { Pet, Seat } from '@/network/generated';
import { usePlatformServices } from '@/platform/PlatformServices';
import { showErrorToast, showToast } from '@/services/toasts';

import { InviteCard } from './InviteCard';

const QR_CODE_SIZE = 168;

interface InviteResultProps {
  pet: Pet;
  seat: Seat;
}

/** What leaves the phone is the link, the code or the bare QR code, and nothing about the pet. */
export function InviteResult({ pet, seat }: InviteResultProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = usePlatformServices();
  const shareQrImage = useShareQrImage();
  const { isShort, hasLargeText } = useLayoutTraits();
  const qrCodeRef = useRef<Svg>(null);
  const code = formatInviteCode(seat.inviteCode);

  function shareLink(): void {
    const message = t('invites.result.message', { url: seat.inviteUrl, code });
    shareSheet.shareText(message).catch(showErrorToast);
  }

  function copyCode(): void {
    setStringAsync(code).then(() => showToast(t('invites.result.copied')), showErrorToast);
  }

  return (
    <ScreenBody
      footer={
        <>
          <Button label={t('invites.result.share')} icon="share-outline" onPress={shareLink} />
          <ControlRow>
            <Button
              label={t('invites.result.copy')}
              icon="copy-outline"
              variant="outlined"
              shape="compact"
              onPress={copyCode}
            />
            <Button
              label={t('invites.result.shareQrCode')}
              icon="qr-code-outline"
              variant="outlined"
              shape="compact"
              onPress={() => qrCodeRef.current?.toDataURL(shareQrImage.mutate)}
            />
          </ControlRow>
        </>
      }
    >
      <InviteCard
        // Otherwise the cover would push the invite code out of view.
        pet={isShort || hasLargeText ? undefined : pet}
        level={seat.level}
        title={t('invites.result.heading', { name: seat.displayName, petName: pet.name })}
      >
        <QrCodeFrame accessible role="img" aria-label={t('invites.result.qrCode')}>
          {/* Scanners expect dark on light, in dark mode too. */}
          <QRCode
            value={seat.inviteUrl}
            size={QR_CODE_SIZE}
            quietZone={spacing.md}
            color={lightTheme.colors.text}
            backgroundColor={lightTheme.colors.surface}
            getRef={(svg: Svg | null) => {
              qrCodeRef.current = svg;
            }}
          />
        </QrCodeFrame>
        <CodeFrame>
          <CodeText variant="title" color="primary" align="center" selectable>
            {code}
          </CodeText>
        </CodeFrame>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('invites.result.expiry', { date: formatDate(seat.inviteExpiresAt, 'dayAndMonth') })}
        </AppText>
      </InviteCard>
      <PushPrompt />
    </ScreenBody>
  );
}

const QrCodeFrame = styled.View`
  overflow: hidden;
  border-radius: ${radii.field}px;
`;

const CodeFrame = styled.View`
  padding: 10px ${spacing.lg}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;

const CodeText = styled(AppText)`
  letter-spacing: 3px;
`;
