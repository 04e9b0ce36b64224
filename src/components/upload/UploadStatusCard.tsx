import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii, shadows, spacing } from '@/design/tokens';
import { joinDetails } from '@/domain/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Upload } from '@/stores/uploadStore';

import { summarizeUploads } from './summarizeUploads';
import { UploadQueueSheet } from './UploadQueueSheet';

interface UploadStatusCardProps {
  uploads: Upload[];
}

export function UploadStatusCard({ uploads }: UploadStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const { icon, tone, title, subtitle, progress } = summarizeUploads(uploads, useIsOnline());

  return (
    <>
      <Container
        aria-label={joinDetails(title, subtitle)}
        style={shadows.floating}
        onPress={() => setIsQueueOpen(true)}
      >
        <IconTile icon={icon} tone={tone} />
        <VStack $fill $gap={subtitle ? undefined : 'xxs'}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
          {progress !== undefined && (
            <ProgressBar label={t('upload.queue.progress')} progress={progress} />
          )}
        </VStack>
        <Icon name="chevron-up" size={18} color="secondaryText" />
      </Container>
      {isQueueOpen && <UploadQueueSheet uploads={uploads} onClose={() => setIsQueueOpen(false)} />}
    </>
  );
}

const Container = styled(Touchable)`
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
