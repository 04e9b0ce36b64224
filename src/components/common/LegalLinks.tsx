import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '@/design/tokens';
import { openPublicPage } from '@/services/externalLinks';

import { AppText } from './AppText';
import { HStack, VStack } from './stacks';
import { Touchable } from './Touchable';

const PAGES = ['terms', 'privacy'] as const;

interface LegalLinksProps {
  note: string;
  /** A control that shares the row of links. */
  children?: ReactNode;
}

export function LegalLinks({ note, children }: LegalLinksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VStack>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {note}
      </AppText>
      <HStack $justify="center" $wrap>
        {children}
        {PAGES.map((page) => (
          <Link key={page} role="link" onPress={() => openPublicPage(page)}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={{ textDecorationLine: 'underline' }}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`common.legal.${page}`)}
            </AppText>
          </Link>
        ))}
      </HStack>
    </VStack>
  );
}

const Link = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${spacing.xs}px;
`;
